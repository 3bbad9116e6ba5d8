import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Column } from './Layout';
import { TapShield } from './TapGuard';

export interface ModalLayerProps {
  title: string;
  /** The scrim was tapped, or the system's back button. */
  onDismiss: () => void;
  /** While set, the layer steps aside for a system sheet. It is called once the layer is gone. */
  onHidden?: () => void;
  /** A dialog over this layer. */
  above?: ReactNode;
  children?: ReactNode;
}

const IsAboveContext = createContext(false);

/**
 * Covers the screen. Nothing is ever presented on top of its modal: closing both at once on iOS
 * would close only the top one, and leave the other blocking the app.
 */
export function ModalLayer({
  title,
  onDismiss,
  onHidden,
  above,
  children,
}: ModalLayerProps): ReactNode {
  const isFocused = useIsFocused();
  useEffect(() => {
    // Only iOS says when a modal has gone.
    if (Platform.OS !== 'ios' || !isFocused) onHidden?.();
  }, [onHidden, isFocused]);

  if (use(IsAboveContext)) {
    return (
      <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal
      visible={isFocused && !onHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
      onDismiss={onHidden}
    >
      <GestureHandlerRootView>
        <Column fill aria-hidden={Boolean(above)} style={Boolean(above) && styles.covered}>
          {children}
        </Column>
        <IsAboveContext value>{above}</IsAboveContext>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ covered: { display: 'none' } });
