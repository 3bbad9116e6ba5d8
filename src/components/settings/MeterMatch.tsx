import { useEffect, useState, type ReactNode } from 'react';
import { dbSchema, loudnessOf, MAX_DB_OFFSET, offsetToMatch } from '@/domain/loudness';
import { useWording } from '@/hooks/useWording';
import { capture, useCaptureStore, useIsMeasuring } from '@/stores/capture.store';
import { LevelFigure } from '../capture/LiveLevel';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { NumberForm } from './NumberForm';

/** One second, like a sound level meter's slow setting. */
const AVERAGED_SAMPLES = 10;

interface MeterMatchProps {
  dbOffset: number;
  onMatch: (dbOffset: number) => void;
}

function LiveMatch({ dbOffset, onMatch }: MeterMatchProps): ReactNode {
  const { t } = useWording();
  const measurement = useCaptureStore((state) => state.measurement);
  const [cappedAt, setCappedAt] = useState<number>();
  if (measurement.status !== 'calibrating') return null;
  const isSilent = measurement.microphone.status === 'silent';
  const levelsDbfs = isSilent ? [] : measurement.trace.slice(-AVERAGED_SAMPLES);
  const reading = loudnessOf(levelsDbfs, 0)?.avgDb;

  const match = (referenceDb: number): void => {
    if (reading === undefined) return;
    const offset = offsetToMatch(referenceDb, reading);
    setCappedAt(Math.abs(referenceDb - reading) > MAX_DB_OFFSET ? offset : undefined);
    onMatch(offset);
  };

  return (
    <>
      {isSilent ? (
        <Banner icon="mic-off" text={t('record.noSound')} />
      ) : (
        <LevelFigure db={loudnessOf(levelsDbfs, dbOffset)?.avgDb} variant="title" />
      )}
      <NumberForm
        label={t('calibration.reference')}
        help={t('calibration.how')}
        schema={dbSchema}
        action={t('calibration.set')}
        disabled={reading === undefined}
        onSubmit={match}
      />
      {cappedAt === dbOffset && <Banner text={t('calibration.capped')} />}
      <Button title={t('calibration.stop')} variant="ghost" onPress={capture.stopCalibration} />
    </>
  );
}

/** Works the offset out from a live reading, which saves no event and ends when this goes. */
export function MeterMatch(props: MeterMatchProps): ReactNode {
  const { t } = useWording();
  const isMeasuring = useIsMeasuring();
  const isListening = useCaptureStore(({ measurement }) => measurement.status === 'calibrating');
  const hasTrouble = useCaptureStore(({ trouble }) => trouble !== null);
  useEffect(() => capture.stopCalibration, []);

  if (isListening) return <LiveMatch {...props} />;
  return (
    <>
      {hasTrouble && <Banner icon="mic-off" text={t('calibration.unavailable')} />}
      <Button
        title={t('calibration.start')}
        variant="secondary"
        icon="mic-outline"
        disabled={isMeasuring}
        onPress={capture.startCalibration}
      />
    </>
  );
}
