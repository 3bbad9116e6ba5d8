import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
