import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';
import { Overlay, OverlayContent, type OverlayProps } from './Overlay';
import { Text } from './Text';

export function Dialog({ actions, children, ...layer }: OverlayProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Overlay {...layer}>
      <View
        onAccessibilityEscape={layer.onDismiss}
        style={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <OverlayContent actions={actions}>
          <Text role="heading" variant="subheading">
            {layer.title}
          </Text>
          {children}
        </OverlayContent>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    marginHorizontal: space.lg,
    marginBottom: space.lg,
    paddingTop: space.xl,
    borderRadius: radius.sheet,
  },
});
