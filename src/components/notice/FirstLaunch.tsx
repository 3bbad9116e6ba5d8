import { useNavigation } from 'expo-router';
import { CommonActions, useNavigationState } from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { timestampNow } from '@/domain/localTime';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme/theme';
import { size, space } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { NoticePoints } from './NoticePoints';

export function FirstLaunch(): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const saveSettings = useSaveSettings();
  // The navigator gains its other routes a moment after the acceptance is stored.
  const isAccepted = useNavigationState(({ routeNames }) => routeNames.includes('(tabs)'));
  useEffect(() => {
    if (!isAccepted) return;
    navigation.dispatch(
      CommonActions.reset({ routes: [{ name: '(tabs)' }, { name: 'disputes/new' }] }),
    );
  }, [isAccepted, navigation]);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.header }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Column gap="xs">
          <Image
            aria-hidden
            source={require('../../../assets/splash-icon.png')}
            style={styles.logo}
          />
          <Text role="heading" variant="title" color="onHeader" centered>
            {t('terms.appName')}
          </Text>
          <Text color="onHeaderMuted" centered>
            {t('notice.tagline')}
          </Text>
        </Column>
        <NoticePoints />
      </ScrollView>
      <View style={styles.action}>
        <Button
          title={t('notice.accept')}
          disabled={saveSettings.isPending}
          onPress={() => saveSettings.mutate({ disclaimerAcceptedAt: timestampNow() })}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.xl, padding: space.lg },
  logo: { alignSelf: 'center', width: size.largeIconCircle, height: size.largeIconCircle },
  action: { padding: space.lg, paddingTop: space.sm },
});
