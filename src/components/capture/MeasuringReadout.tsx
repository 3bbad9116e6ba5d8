import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_MEASURED_SEC } from '@/domain/event';
import { loudnessOfTotals } from '@/domain/loudness';
import { useElapsedSeconds } from '@/hooks/capture/useElapsedSeconds';
import { useWording } from '@/hooks/useWording';
import { approx } from '@/i18n/wording';
import { useMeasuring } from '@/stores/capture.store';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useIsTallScreen } from '../ui/useIsTallScreen';
import { ElapsedClock } from './ElapsedClock';
import { LevelTrace, LiveLevel } from './LiveLevel';

const WARNING_SEC = 60;

function PeakSoFar(): ReactNode {
  const { t } = useWording();
  const peakDb = useMeasuring(({ levels }) => loudnessOfTotals(levels)?.peakDb);
  if (peakDb === undefined) return null;
  return (
    <>
      <Text variant="label" color="secondary" tabular centered>
        {t('record.peak', { level: approx(peakDb) })}
      </Text>
      <Text variant="caption" color="tertiary" centered>
        {t('record.notRecorded')}
      </Text>
    </>
  );
}

function TraceOrLimit(): ReactNode {
  const { t, duration } = useWording();
  const leftSec = Math.max(0, MAX_MEASURED_SEC - useElapsedSeconds());
  if (leftSec > WARNING_SEC) return <LevelTrace />;
  return (
    <Text variant="strong" color="amber" tabular centered>
      {t('record.limitNear', { left: duration(leftSec) })}
    </Text>
  );
}

export function MeasuringReadout(): ReactNode {
  const isTall = useIsTallScreen();
  return (
    <>
      {isTall ? (
        <>
          <ElapsedClock variant="display" />
          <LiveLevel variant="display" />
        </>
      ) : (
        <Row wrap gap="md" style={styles.line}>
          <ElapsedClock variant="heading" />
          <LiveLevel variant="title" />
        </Row>
      )}
      <TraceOrLimit />
      <PeakSoFar />
    </>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center', rowGap: 0 } });
