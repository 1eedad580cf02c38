import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  compareSchedules,
  PhaseTimeline,
  useEffectDescription,
  type DatedPhase,
  type Schedule,
} from '@/features/schedule';
import { useFormatters } from '@/shared/i18n/useFormatters';
import {
  Button,
  DateField,
  Footer,
  ScrollBody,
  Section,
  SelectField,
  Text,
  TextField,
  useFormField,
} from '@/shared/ui';

import { listProposablePhases } from '../domain/proposals';
import { useProposalForm } from '../hooks/useProposalForm';

const MAX_REASON_LENGTH = 2_000;

interface ProposalFormProps {
  projectId: string;
  schedule: Schedule;
  initialPhase: DatedPhase;
}

export function ProposalForm({ projectId, schedule, initialPhase }: ProposalFormProps): ReactNode {
  const { t } = useTranslation('proposals');
  const format = useFormatters();
  const describeEffect = useEffectDescription();
  const form = useProposalForm(projectId, schedule, initialPhase);
  const { control, earliestStart, proposedSchedule } = form;
  const phaseField = useFormField(control, 'phaseId');
  const startField = useFormField(control, 'newStart');
  const endField = useFormField(control, 'newEnd');
  const reasonField = useFormField(control, 'reason');
  const phaseChoices = listProposablePhases(schedule).map(phase => ({
    value: phase.id,
    label: phase.name,
    description: format.dateRange(phase.startDate, phase.endDate),
  }));

  return (
    <>
      <ScrollBody>
        <SelectField
          label={t('form.phase')}
          options={phaseChoices}
          {...phaseField}
          onChange={form.selectPhase}
        />
        <DateField
          label={t('form.start')}
          hint={
            earliestStart ? t('form.earliest', { date: format.date(earliestStart) }) : undefined
          }
          minimumDate={earliestStart ?? undefined}
          {...startField}
          onChange={form.selectStart}
        />
        <DateField label={t('form.end')} minimumDate={startField.value} {...endField} />
        <TextField
          multiline
          label={t('form.reason')}
          placeholder={t('form.reasonPlaceholder')}
          maxLength={MAX_REASON_LENGTH}
          {...reasonField}
        />
        <Section title={t(proposedSchedule ? 'ifApproved' : 'currentSchedule')}>
          <PhaseTimeline schedule={proposedSchedule ?? schedule} baseline={schedule} />
        </Section>
      </ScrollBody>
      <Footer>
        {proposedSchedule && (
          <Text variant="secondary" className="text-center">
            {describeEffect(compareSchedules(schedule, proposedSchedule, []))}
          </Text>
        )}
        <Button
          icon={Send}
          label={t('form.submit')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      </Footer>
    </>
  );
}
