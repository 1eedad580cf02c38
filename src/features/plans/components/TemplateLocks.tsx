import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listTemplateItems, PROJECT_TEMPLATES, TEMPLATE_APPEARANCES } from '@/features/templates';
import { useActiveHome } from '@/shared/sync';
import { Badge, CardList, ListRow, Section } from '@/shared/ui';

export function TemplateLocks(): ReactNode {
  const { t } = useTranslation(['plans', 'templates']);
  const allowedKeys = useActiveHome()?.capabilities.templateKeys ?? [];
  if (allowedKeys.length === 0) return null;

  return (
    <Section title={t('feature.templates')}>
      <CardList>
        {PROJECT_TEMPLATES.map(template => (
          <ListRow
            key={template.key}
            {...TEMPLATE_APPEARANCES[template.key]}
            title={t(`templates:title.${template.key}`)}
            subtitle={t('templates:size', {
              phaseCount: template.phases.length,
              itemCount: listTemplateItems(template).length,
            })}
            trailing={
              allowedKeys.includes(template.key) ? (
                <Badge tone="success" label={t('allowance.included')} />
              ) : (
                <Badge tone="accent" icon={Lock} label={t('locked')} />
              )
            }
          />
        ))}
      </CardList>
    </Section>
  );
}
