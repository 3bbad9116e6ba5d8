import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { dbOffsetSchema, toTenth } from '@/domain/loudness';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import { useSettings } from '@/hooks/queries/useSettings';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { signed } from '@/i18n/wording';
import { Card } from '../ui/Card';
import { ExpandableItem } from '../ui/ExpandableItem';
import { MeterMatch } from './MeterMatch';
import { NumberForm } from './NumberForm';

export function CalibrationCard(): ReactNode {
  const { t } = useWording();
  const toast = useToast();
  const { dbOffset } = useSettings();
  const saveSettings = useSaveSettings();
  // Leaving drops a value that was not applied, and ends the live reading.
  const isFocused = useIsFocused();

  const apply = (typed: number): void => {
    const offset = toTenth(typed);
    const onSuccess = (): void =>
      toast.success(t('calibration.applied', { offset: signed(offset) }));
    saveSettings.mutate({ dbOffset: offset }, { onSuccess });
  };

  return (
    <Card>
      <ExpandableItem
        icon="speedometer-outline"
        title={t('calibration.title')}
        detail={t('calibration.current', { offset: signed(dbOffset) })}
      >
        {isFocused && (
          <>
            <NumberForm
              isSigned
              label={t('calibration.offset')}
              help={t('calibration.help')}
              schema={dbOffsetSchema}
              current={signed(dbOffset)}
              action={t('calibration.apply')}
              onSubmit={apply}
            />
            <MeterMatch dbOffset={dbOffset} onMatch={apply} />
          </>
        )}
      </ExpandableItem>
    </Card>
  );
}
