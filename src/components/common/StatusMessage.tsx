import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';
import { Button, type ButtonProps } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  help: string;
  tone?: Tone;
  /** The way out. */
  action?: ButtonProps;
}

/** What a screen shows when it is empty or has failed. */
export function StatusMessage({
  icon,
  title,
  help,
  tone = 'accent',
  action,
}: StatusMessageProps): ReactNode {
  return (
    <View style={styles.centered}>
      <IconCircle icon={icon} tone={tone} large />
      <Text role="heading" variant="subheading" centered>
        {title}
      </Text>
      <Text color="secondary" centered>
        {help}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button variant="secondary" {...action} />
        </View>
      )}
    </View>
  );
}

export function Spinner(): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  return (
    <View style={styles.centered}>
      <ActivityIndicator aria-label={t('state.loading')} size="large" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  action: { minWidth: '50%' },
});
