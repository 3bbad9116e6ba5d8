import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';
import { Row } from './Layout';
import { TitleAndDetail } from './ListItem';

interface ToggleProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, help, value, onChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  // React Native for Web has a second name for the thumb that is on.
  const thumb = { thumbColor: colors.onHeader, activeThumbColor: colors.onHeader };
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <TitleAndDetail title={label} detail={help} />
      </Pressable>
      <Switch
        {...thumb}
        // A phone's Switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.fieldBorder, true: colors.accent }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: size.touch, flexDirection: 'row', alignItems: 'center' },
});
