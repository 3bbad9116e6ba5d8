import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { showRecord } from '@/lib/navigation';
import { StatusMessage } from '../common/StatusMessage';
import { Button } from '../ui/Button';

/** A dispute with no records, and the two ways to get some. */
export function TimelineEmpty(): ReactNode {
  const { t } = useWording();
  return (
    <View style={styles.page}>
      <View>
        <StatusMessage
          icon="moon-outline"
          title={t('timeline.emptyTitle')}
          help={t('timeline.empty')}
          action={{ title: t('timeline.toRecord'), onPress: showRecord }}
        />
      </View>
      <View style={styles.paste}>
        <Button
          variant="ghost"
          icon="clipboard-outline"
          title={t('timeline.paste')}
          onPress={() => router.navigate('/events/paste')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  paste: { alignItems: 'center' },
});
