import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCapture } from '@/hooks/capture/useCapture';
import { useTapGuard } from '@/hooks/capture/useTapGuard';
import { useWording } from '@/hooks/useWording';
import { useIsMeasuring } from '@/stores/capture.store';
import { size, space } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CaptureButton } from './CaptureButton';
import { Readout } from './Readout';

const ROOMY_SCREEN = 740;

export function CaptureCard(): ReactNode {
  const { t } = useWording();
  const { canLog, start, stop, logHeard } = useCapture();
  const isMeasuring = useIsMeasuring();
  const isRoomy = useWindowDimensions().height >= ROOMY_SCREEN;
  const heard = useTapGuard();
  return (
    <Card style={[styles.card, !isRoomy && styles.tight]}>
      <View style={styles.readout}>
        <Readout isRoomy={isRoomy} />
      </View>
      <CaptureButton
        diameter={isRoomy ? size.roomyCaptureButton : size.captureButton}
        isMeasuring={isMeasuring}
        disabled={!canLog && !isMeasuring}
        onPress={isMeasuring ? stop : start}
      />
      <Button
        title={t('record.heard')}
        variant="ghost"
        icon="ear-outline"
        disabled={!canLog || isMeasuring || heard.isResting}
        onPress={heard.guarded(logHeard)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.xl },
  tight: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.xs },
  // It takes the free height, so the button stays put and near the thumb whatever shows above.
  readout: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
