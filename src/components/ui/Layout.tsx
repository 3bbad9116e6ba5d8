import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';

interface ColumnProps extends ComponentPropsWithRef<typeof View> {
  gap?: keyof typeof space;
  /** Takes the free room along its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: ColumnProps): ReactNode {
  return <View {...props} style={[gap && { gap: space[gap] }, fill && styles.fill, style]} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Aligns to the top, not the middle. */
  top?: boolean;
}

export function Row({ gap = 'sm', wrap, top, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, top && styles.top, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
