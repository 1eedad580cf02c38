import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRequestFailureText } from '@/shared/api';
import type { UnitSystem } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import { useServices } from '@/shared/ports';
import { useApi, useSyncEngine } from '@/shared/sync';
import { useDiscardGuard } from '@/shared/ui';

interface HomeValues {
  name: string;
  units: UnitSystem;
  currency: string;
}

export interface CreateHomeForm {
  control: Control<HomeValues>;
  error: string | undefined;
  isCreating: boolean;
  createHome: () => void;
}

export function useCreateHomeForm(): CreateHomeForm {
  const { t } = useTranslation(['homes', 'common']);
  const navigation = useNavigation();
  const { locale } = useServices();
  const api = useApi();
  const engine = useSyncEngine();
  const getFailureText = useRequestFailureText();
  // One id for every attempt, so that a retry after a lost response creates no second home.
  const [homeId] = useState(createId);

  const { control, handleSubmit, formState } = useForm<HomeValues>({
    defaultValues: {
      name: t('create.defaultName'),
      units: locale.getUnits(),
      currency: locale.getCurrency(),
    },
    resolver: zodResolver(
      z.object({
        name: z.string().trim().min(1, t('common:nameRequired')),
        units: z.enum(['imperial', 'metric']),
        currency: z.string(),
      }),
    ),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const creation = useMutation({
    mutationFn: async (values: HomeValues) => {
      await api.post('/homes', { body: { id: homeId, ...values } });
      await engine.data.selectHome(homeId);
      await engine.syncNow();
    },
  });

  function leaveScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  return {
    control,
    error: creation.error ? getFailureText(creation.error) : undefined,
    isCreating: creation.isPending,
    createHome: handleSubmit(values => creation.mutate(values, { onSuccess: leaveScreen })),
  };
}
