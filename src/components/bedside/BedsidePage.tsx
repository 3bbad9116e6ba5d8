import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '@/hooks/useWording';
import { capture, useCaptureStore } from '@/stores/capture.store';
import { bedsideTheme, ThemeContext } from '@/theme/theme';
import { opacity, size, space } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { guardTap } from '../ui/TapGuard';
import { bedsideExplanation, BedsideIntro } from './BedsideIntro';
import { BedsideStatus, BedsideTrouble } from './BedsideStatus';

/** At the top, away from where a hand falls. */
function Controls(): ReactNode {
  const { t } = useWording();
  const top = useSafeAreaInsets().top + space.sm;
  const undoId = useCaptureStore(({ receipts }) => {
    const last = receipts.at(-1);
    return last?.undo === 'offered' ? last.event.id : undefined;
  });
  return (
    <Row wrap style={[styles.controls, { top }]}>
      <Button
        compact
        variant="ghost"
        icon="close"
        title={t('bedside.end')}
        onPress={capture.endBedside}
      />
      {undoId !== undefined && (
        <Button
          compact
          variant="ghost"
          icon="arrow-undo-outline"
          title={t('record.undo')}
          onPress={() => capture.undo(undoId)}
        />
      )}
    </Row>
  );
}

/** A black screen that is one button. Nothing on it follows the sound, so listening draws nothing. */
export function BedsidePage(): ReactNode {
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const isFresh = useCaptureStore(
    ({ measurement }) => measurement.status === 'bedside' && !measurement.hasTapped,
  );
  const insets = { paddingTop: top + size.header, paddingBottom: bottom + space.xl };
  return (
    <ThemeContext value={bedsideTheme}>
      <StatusBar hidden />
      <View style={styles.screen}>
        <ScrollView
          bounces={false}
          overScrollMode="never"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          <Pressable
            role="button"
            aria-label={t('bedside.log')}
            accessibilityHint={isFresh ? bedsideExplanation(t).join(' ') : undefined}
            android_disableSound
            onPress={guardTap(capture.tapBedside)}
            style={({ pressed }) => [styles.button, insets, pressed && styles.pressed]}
          >
            {isFresh ? <BedsideIntro /> : <BedsideStatus />}
            <BedsideTrouble />
          </Pressable>
        </ScrollView>
        <Controls />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: bedsideTheme.colors.page },
  content: { flexGrow: 1 },
  button: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingHorizontal: space.xl },
  pressed: { opacity: opacity.pressed },
  controls: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
