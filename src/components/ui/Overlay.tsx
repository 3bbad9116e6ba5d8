import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/theme';
import { DOUBLE_TAP_MS, radius, size, space } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { FormScrollView } from './FormScrollView';
import { Row } from './Layout';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { Text } from './Text';

export interface OverlayProps extends ModalLayerProps {
  /** They stay in view, above the keyboard, while the rest scrolls. */
  actions?: readonly ButtonProps[];
}

export function Overlay({
  kind,
  actions,
  children,
  ...layer
}: OverlayProps & { kind: 'sheet' | 'dialog' }): ReactNode {
  const { title, onDismiss } = layer;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSheet = kind === 'sheet';

  // The second half of the double tap that opened it must not close it, or choose anything in it.
  const [isOpening, setOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setOpening(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ModalLayer {...layer}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          isSheet && styles.low,
          { backgroundColor: colors.scrim, paddingTop: insets.top },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.panel,
            styles[kind],
            { backgroundColor: colors.card, paddingBottom: isSheet ? insets.bottom : 0 },
          ]}
        >
          {isSheet && <View style={[styles.handle, { backgroundColor: colors.fieldBorder }]} />}
          <FormScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant={isSheet ? 'heading' : 'subheading'}>
              {title}
            </Text>
            {children}
          </FormScrollView>
          {actions && (
            <Row wrap style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.title} fill {...action} />
              ))}
            </Row>
          )}
        </View>
        {isOpening && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center' },
  low: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, marginTop: space.lg },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  dialog: {
    marginHorizontal: space.lg,
    marginBottom: space.lg,
    paddingTop: space.sm,
    borderRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: size.badge,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: radius.mark,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  actions: { padding: space.lg, paddingTop: space.xs },
});
