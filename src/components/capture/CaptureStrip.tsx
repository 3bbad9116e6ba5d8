import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCapture } from '@/hooks/capture/useCapture';
import { useFlushDrafts } from '@/hooks/capture/useFlushDrafts';
import { useKeepMeasuring } from '@/hooks/capture/useKeepMeasuring';
import { useShortcuts } from '@/hooks/capture/useShortcuts';
import { useWording } from '@/hooks/useWording';
import { showRecord } from '@/lib/navigation';
import { useIsMeasuring } from '@/stores/capture.store';
import { outcomeOf, useOpenDraft } from '@/stores/drafts.store';
import { useTheme } from '@/theme/theme';
import { size, space } from '@/theme/tokens';
import { Button, type ButtonProps } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ElapsedClock } from './ElapsedClock';

interface StripProps {
  tone: 'red' | 'accent';
  icon: IconName;
  action: ButtonProps;
  children: ReactNode;
}

function Strip({ tone, icon, action, children }: StripProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row style={[styles.strip, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} size={size.smallIcon} />
      <Text variant="label" fill>
        {children}
      </Text>
      <Button compact variant="ghost" {...action} />
    </Row>
  );
}

/**
 * Capturing, as the other tabs see it. It is mounted for as long as the tabs are, so it also
 * keeps the listeners that must work on any of them. No `memo`: React 19.2 leaves effect events
 * stale inside one.
 */
export function CaptureStrip({ isOnRecord }: { isOnRecord: boolean }): ReactNode {
  useFlushDrafts();
  useShortcuts();
  const { t } = useWording();
  const { stop } = useCapture();
  const keepMeasuring = useKeepMeasuring();
  const isMeasuring = useIsMeasuring();
  const draft = useOpenDraft();

  if (isOnRecord) return null;
  if (isMeasuring) {
    const onPress = (): void => {
      stop();
      showRecord();
    };
    return (
      <Strip tone="red" icon="radio-button-on" action={{ title: t('record.stop'), onPress }}>
        {t('record.measuring')} <ElapsedClock variant="label" />
      </Strip>
    );
  }
  if (!draft) return null;

  const outcome = outcomeOf(draft);
  const actions = {
    saved: { title: t('record.addDetails'), onPress: showRecord },
    limit: { title: t('sheet.keepMeasuring'), onPress: keepMeasuring },
    failed: { title: t('record.review'), onPress: showRecord },
  };
  return (
    <Strip
      tone={draft.error ? 'red' : 'accent'}
      icon={draft.error ? 'alert-circle' : 'checkmark-circle'}
      action={actions[outcome]}
    >
      {t(`sheet.${outcome}`)}
    </Strip>
  );
}

const styles = StyleSheet.create({ strip: { paddingLeft: space.lg, paddingRight: space.sm } });
