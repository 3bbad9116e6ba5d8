import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/theme';
import { radius, shadow, size, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      <Icon name="add" color="onAccent" size={size.addButton / 2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.xl,
    bottom: space.xl,
    width: size.addButton,
    height: size.addButton,
    justifyContent: 'center',
    borderRadius: radius.round,
    boxShadow: shadow.floating,
  },
});
