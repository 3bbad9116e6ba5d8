import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isStuck } from '@/capture/drafts';
import type { CaptureState } from '@/capture/state';
import { useWording } from '@/hooks/useWording';
import { showRecord } from '@/lib/navigation';
import { capture, useCaptureStore } from '@/stores/capture.store';
import { useTheme } from '@/theme/theme';
import { size, space } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ElapsedClock } from './ElapsedClock';
import { KeepMeasuringButton } from './KeepMeasuringButton';

const LOOKS = {
  measuring: { tone: 'red', icon: 'radio-button-on', action: 'record.stop' },
  failed: { tone: 'red', icon: 'alert-circle', action: 'record.review' },
  limit: { tone: 'accent', icon: 'checkmark-circle', action: null },
  saved: { tone: 'accent', icon: 'checkmark-circle', action: 'record.addDetails' },
} as const;

function statusOf({ measurement, drafts, notice }: CaptureState): keyof typeof LOOKS | null {
  if (measurement.status === 'measuring') return 'measuring';
  if (drafts.some(isStuck)) return 'failed';
  if (!drafts.some(({ isOpen }) => isOpen)) return null;
  return notice?.kind === 'limit' ? 'limit' : 'saved';
}

function finishOnRecord(): void {
  capture.stop();
  showRecord();
}

/** Capturing, as every screen but Record shows it. */
export function CaptureStrip(): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const status = useCaptureStore(statusOf);
  if (!status) return null;
  const { tone, icon, action } = LOOKS[status];
  return (
    <Row style={[styles.strip, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} size={size.smallIcon} />
      <Text variant="label" fill>
        {status === 'measuring' ? (
          <>
            {t('record.measuring')} <ElapsedClock variant="label" />
          </>
        ) : (
          t(`sheet.${status}`)
        )}
      </Text>
      {action ? (
        <Button compact variant="ghost" title={t(action)} onPress={finishOnRecord} />
      ) : (
        <KeepMeasuringButton compact variant="ghost" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ strip: { paddingLeft: space.lg, paddingRight: space.sm } });
