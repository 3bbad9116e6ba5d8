import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCaptureTarget } from '@/hooks/capture/useCaptureTarget';
import { useWording } from '@/hooks/useWording';
import { capture, useMeasuring } from '@/stores/capture.store';
import { size, space } from '@/theme/tokens';
import { BackupReminder } from '../backup/BackupReminder';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { useIsTallScreen } from '../ui/useIsTallScreen';
import { CaptureButton } from './CaptureButton';
import { CaptureNotices } from './CaptureNotices';
import type { OpensEpisode } from './IdleReadout';
import { Readout } from './Readout';

export function CaptureCard(props: OpensEpisode): ReactNode {
  const { t } = useWording();
  const target = useCaptureTarget();
  const isMeasuring = useMeasuring(() => true) ?? false;
  const isTall = useIsTallScreen();
  const others = [
    { title: t('record.heard'), icon: 'ear-outline', act: capture.logHeard },
    { title: t('bedside.title'), icon: 'moon-outline', act: capture.startBedside },
  ] as const;

  return (
    <Card style={[styles.card, !isTall && styles.tight]}>
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        style={styles.top}
        contentContainerStyle={styles.topContent}
      >
        <CaptureNotices />
        <Column gap="xs" style={styles.readout}>
          <Readout {...props} />
        </Column>
        {!isMeasuring && <BackupReminder />}
      </ScrollView>
      <CaptureButton
        diameter={isTall ? size.roomyCaptureButton : size.captureButton}
        isMeasuring={isMeasuring}
        disabled={!target && !isMeasuring}
        onPress={() => (isMeasuring ? capture.stop() : target && capture.start(target))}
      />
      <Row wrap>
        {others.map(({ title, icon, act }) => (
          <Button
            key={icon}
            fill
            compact={!isTall}
            variant="secondary"
            title={title}
            icon={icon}
            disabled={!target || isMeasuring}
            onPress={() => target && act(target)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.xl },
  tight: { gap: space.xs, padding: space.xs + 2 },
  // It takes the free height and scrolls, so the buttons stay put whatever shows above them.
  top: { flexGrow: 1, flexBasis: 0, minHeight: size.touch * 2 },
  topContent: { flexGrow: 1, gap: space.xs },
  readout: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
