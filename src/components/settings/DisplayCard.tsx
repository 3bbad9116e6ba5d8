import type { ReactNode } from 'react';
import { APPEARANCES, LANGUAGE_CHOICES } from '@/domain/settings';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import { useSettings } from '@/hooks/queries/useSettings';
import { useWording } from '@/hooks/useWording';
import { Card } from '../ui/Card';
import { Choice } from '../ui/Choice';

export function DisplayCard(): ReactNode {
  const { t } = useWording();
  const settings = useSettings();
  const { mutate: saveSettings } = useSaveSettings();
  return (
    <Card title={t('settings.display')}>
      <Choice
        label={t('settings.language')}
        options={LANGUAGE_CHOICES}
        labelOf={(option) => t(`settings.languages.${option}`)}
        value={settings.language}
        onChange={(language) => saveSettings({ language })}
      />
      <Choice
        label={t('settings.appearance')}
        options={APPEARANCES}
        labelOf={(option) => t(`settings.appearances.${option}`)}
        value={settings.appearance}
        onChange={(appearance) => saveSettings({ appearance })}
      />
    </Card>
  );
}
