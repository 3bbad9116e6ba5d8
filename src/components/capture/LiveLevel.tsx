import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMicrophoneAccess } from '@/hooks/queries/useMicrophoneAccess';
import { useWording } from '@/hooks/useWording';
import { approx } from '@/i18n/wording';
import { TRACE_LENGTH, useCaptureStore } from '@/stores/capture.store';
import { useTheme } from '@/theme/theme';
import { radius, space, type TypeStyle } from '@/theme/tokens';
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

export function LiveLevel({ variant }: { variant: TypeStyle }): ReactNode {
  const { t } = useWording();
  const db = useCaptureStore(({ trace }) => trace.at(-1));
  const hasFailed = useCaptureStore((state) => state.microphoneFailed);
  if (useMicrophoneAccess() !== 'denied' && !hasFailed)
    return <LevelFigure db={db} variant={variant} />;
  return (
    <Text variant="note" color="secondary" centered>
      {t('record.timingOnly')}
    </Text>
  );
}

export function LevelTrace(): ReactNode {
  const { colors } = useTheme();
  const trace = useCaptureStore((state) => state.trace);
  if (trace.length === 0) return null;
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
