import { useState, type ReactNode } from 'react';
import {
  dbOffsetSchema,
  dbSchema,
  loudnessOf,
  MAX_DB_OFFSET,
  offsetToMatch,
  toTenth,
} from '@/domain/loudness';
import { useCalibration } from '@/hooks/capture/useCalibration';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import { useSettings } from '@/hooks/queries/useSettings';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { signed } from '@/i18n/wording';
import { useIsMeasuring } from '@/stores/capture.store';
import { LevelFigure } from '../capture/LiveLevel';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NumberForm } from './NumberForm';

interface MeterMatchProps {
  dbOffset: number;
  onMatch: (dbOffset: number) => void;
}

function MeterMatch({ dbOffset, onMatch }: MeterMatchProps): ReactNode {
  const { t } = useWording();
  const { status, levelsDbfs, start, stop } = useCalibration();
  const isMeasuring = useIsMeasuring();
  const [isCapped, setCapped] = useState(false);
  const reading = loudnessOf(levelsDbfs, 0)?.avgDb;

  const match = (referenceDb: number): void => {
    if (reading === undefined) return;
    setCapped(Math.abs(referenceDb - reading) > MAX_DB_OFFSET);
    onMatch(offsetToMatch(referenceDb, reading));
  };

  if (status !== 'listening') {
    return (
      <>
        {status === 'unavailable' && <Banner icon="mic-off" text={t('calibration.unavailable')} />}
        <Button
          title={t('calibration.start')}
          variant="secondary"
          icon="mic-outline"
          disabled={isMeasuring}
          onPress={start}
        />
      </>
    );
  }
  return (
    <>
      <LevelFigure db={loudnessOf(levelsDbfs, dbOffset)?.avgDb} variant="title" />
      <NumberForm
        label={t('calibration.reference')}
        help={t('calibration.how')}
        schema={dbSchema}
        action={t('calibration.set')}
        disabled={reading === undefined}
        onSubmit={match}
      />
      {isCapped && <Banner text={t('calibration.capped')} />}
      <Button title={t('calibration.stop')} variant="ghost" onPress={stop} />
    </>
  );
}

export function CalibrationCard(): ReactNode {
  const { t } = useWording();
  const toast = useToast();
  const { dbOffset } = useSettings();
  const saveSettings = useSaveSettings();

  const apply = (typed: number): void => {
    const offset = toTenth(typed);
    const onSuccess = (): void =>
      toast.success(t('calibration.applied', { offset: signed(offset) }));
    saveSettings.mutate({ dbOffset: offset }, { onSuccess });
  };

  return (
    <Card title={t('calibration.title')}>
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
    </Card>
  );
}
