import { HeaderHeightContext } from 'expo-router/react-navigation';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';
import { Button, type ButtonProps } from '../ui/Button';
import { FormScrollView } from '../ui/FormScrollView';
import { Column, Row } from '../ui/Layout';
import { useIsTallScreen } from '../ui/useIsTallScreen';

interface PageProps {
  /** The screen's main actions, held at the bottom and above the keyboard. */
  actions?: readonly ButtonProps[];
  /** The tab bar already clears the home bar. */
  inTab?: boolean;
  children: ReactNode;
}

/** A screen whose content does its own scrolling. */
export function FixedPage({ actions, inTab, children }: PageProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={use(HeaderHeightContext)}
      style={styles.screen}
    >
      <Column
        fill
        style={{
          paddingBottom: inTab ? 0 : bottom,
          backgroundColor: actions ? colors.card : colors.page,
        }}
      >
        <Column fill style={{ backgroundColor: colors.page }}>
          {children}
        </Column>
        {actions && (
          <Row wrap style={[styles.actions, { borderColor: colors.divider }]}>
            {actions.map((action) => (
              <Button key={action.title} fill {...action} />
            ))}
          </Row>
        )}
      </Column>
    </KeyboardAvoidingView>
  );
}

const useContentStyle = (): StyleProp<ViewStyle> => [
  styles.content,
  !useIsTallScreen() && styles.tight,
];

export function Page({
  children,
  submitCount,
  ...page
}: PageProps & { submitCount?: number }): ReactNode {
  return (
    <FixedPage {...page}>
      <FormScrollView submitCount={submitCount} contentContainerStyle={useContentStyle()}>
        {children}
      </FormScrollView>
    </FixedPage>
  );
}

/** A tab with no field, which is spared the cost of following the keyboard. */
export function PlainPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  tight: { gap: space.sm, paddingVertical: space.sm },
  actions: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderTopWidth: 1 },
});
