import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TRACE_LENGTH } from '@/capture/measurement';
import type { Measuring } from '@/capture/state';
import { approxDb } from '@/domain/loudness';
import { useWording } from '@/hooks/useWording';
import { approx } from '@/i18n/wording';
import { useMeasuring } from '@/stores/capture.store';
import { useTheme } from '@/theme/theme';
import { radius, space, type TypeStyle } from '@/theme/tokens';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';

const QUIET_DB = 30;
const LOUD_DB = 85;

/** From 0 in a quiet room to 1 at a loud thud. */
export const swellOf = (db: number): number =>
  Math.min(1, Math.max(0, (db - QUIET_DB) / (LOUD_DB - QUIET_DB)));

export function LevelFigure({ db, variant }: { db?: number; variant: TypeStyle }): ReactNode {
  const { t } = useWording();
  return (
    <Text variant={variant} color="accent" tabular centered>
      {db !== undefined && approx(db)}
      <Text variant="label" color="secondary">
        {db === undefined ? t('record.listening') : ` dB (${t('terms.reference')})`}
      </Text>
    </Text>
  );
}

export function latestDb({ trace, dbOffset, microphone }: Measuring): number | undefined {
  return microphone.status === 'live' ? approxDb(trace[trace.length - 1], dbOffset) : undefined;
}

export function LiveLevel({ variant }: { variant: TypeStyle }): ReactNode {
  const { t } = useWording();
  const db = useMeasuring(latestDb);
  const status = useMeasuring(({ microphone }) => microphone.status);
  if (status !== 'silent' && status !== 'denied' && status !== 'failed')
    return <LevelFigure db={db} variant={variant} />;
  return (
    <LiveText variant="label" color={status === 'silent' ? 'amber' : 'secondary'} centered>
      {t(status === 'silent' ? 'record.noSound' : 'record.timingOnly')}
    </LiveText>
  );
}

export function LevelTrace(): ReactNode {
  const { colors } = useTheme();
  const measuring = useMeasuring((running) => running);
  if (measuring?.microphone.status !== 'live') return null;
  const trace = measuring.trace.map((level) => approxDb(level, measuring.dbOffset));
  return (
    <View aria-hidden style={styles.trace}>
      {trace.map((db, index) => (
        <View
          key={index}
          style={[styles.bar, { height: `${swellOf(db) * 100}%`, backgroundColor: colors.ramp2 }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trace: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: TRACE_LENGTH * (space.xs + 2),
    height: space.xxl,
    gap: 2,
  },
  bar: { width: space.xs, minHeight: space.xs, borderRadius: radius.mark },
});
