import { Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { Toasts } from '@/components/common/Toasts';
import { backButtonOptions } from '@/components/shell/BackButton';
import { Startup } from '@/components/shell/Startup';
import { useSettings } from '@/hooks/queries/useSettings';
import { useWording } from '@/hooks/useWording';
import { navigationTheme, stackOptions } from '@/theme/navigation';
import { useTheme } from '@/theme/theme';

export { CrashPage as ErrorBoundary } from '@/components/shell/CrashPage';

/** Mounted only once settings have loaded, so its guard never sees the defaults. */
function Routes(): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const isAccepted = useSettings().disclaimerAcceptedAt !== null;

  return (
    <Stack screenOptions={{ ...stackOptions(colors), ...backButtonOptions }}>
      <Stack.Protected guard={isAccepted}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="disputes/new" options={{ title: t('dispute.createTitle') }} />
        <Stack.Screen name="disputes/[id]" options={{ title: t('dispute.editTitle') }} />
        <Stack.Screen name="events/new" options={{ title: t('event.newTitle') }} />
        <Stack.Screen name="events/[id]" options={{ title: t('event.title') }} />
        <Stack.Screen name="steps" options={{ title: t('steps.title') }} />
        <Stack.Screen name="help" options={{ title: t('help.title') }} />
        <Stack.Screen name="index" options={{ headerShown: false }} />
      </Stack.Protected>
      <Stack.Screen name="notice" options={{ title: t('notice.title'), headerShown: isAccepted }} />
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <ThemeProvider value={navigationTheme(useTheme())}>
      <Startup>
        <Routes />
      </Startup>
      <Toasts />
    </ThemeProvider>
  );
}
