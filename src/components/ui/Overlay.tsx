import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { FormScrollView } from './FormScrollView';
import { Row } from './Layout';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { guardTap } from './TapGuard';

export interface OverlayProps extends ModalLayerProps {
  /** They stay in view, above the keyboard, while the rest scrolls. */
  actions?: readonly ButtonProps[];
}

/** Dims the screen, and holds a sheet or a dialog in the room above the keyboard. */
export function Overlay({ children, ...layer }: ModalLayerProps): ReactNode {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + space.lg;
  return (
    <ModalLayer {...layer}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={guardTap(() => layer.onDismiss())}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

export function OverlayContent({
  actions,
  children,
}: Pick<OverlayProps, 'actions' | 'children'>): ReactNode {
  return (
    <>
      <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      {actions && (
        <Row wrap style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.title} fill {...action} />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  actions: { padding: space.lg, paddingTop: space.xs },
});
