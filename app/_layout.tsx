import { Stack, ThemeProvider } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { CaptureController } from '@/components/capture/CaptureController';
import { CaptureStrip } from '@/components/capture/CaptureStrip';
import { Toasts } from '@/components/common/Toasts';
import { backButtonOptions } from '@/components/shell/BackButton';
import { Startup } from '@/components/shell/Startup';
import { useSettings } from '@/hooks/queries/useSettings';
import { useWording } from '@/hooks/useWording';
import { bedsideOptions, navigationTheme, stackOptions } from '@/theme/navigation';
import { useTheme } from '@/theme/theme';

export { CrashPage as ErrorBoundary } from '@/components/shell/CrashPage';

/** The tabs have theirs above the tab bar. */
const withCaptureStrip = ({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}): ReactElement => (
  <>
    {route.name !== '(tabs)' && route.name !== 'bedside' && <CaptureStrip />}
    {children}
  </>
);

/** Mounted only once settings have loaded, so its guard never sees the defaults. */
function Routes(): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const isAccepted = useSettings().disclaimerAcceptedAt !== null;

  return (
    <>
      <Stack
        screenOptions={{ ...stackOptions(colors), ...backButtonOptions }}
        screenLayout={withCaptureStrip}
      >
        <Stack.Protected guard={isAccepted}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          <Stack.Screen name="disputes/new" options={{ title: t('dispute.createTitle') }} />
          <Stack.Screen name="disputes/[id]" options={{ title: t('dispute.editTitle') }} />
          <Stack.Screen name="events/new" options={{ title: t('event.newTitle') }} />
          <Stack.Screen name="events/[id]" options={{ title: t('event.title') }} />
          <Stack.Screen name="events/paste" options={{ title: t('notes.title') }} />
          <Stack.Screen name="events/review" options={{ title: t('notes.reviewTitle') }} />
          <Stack.Screen name="events/correct" options={{ title: t('notes.correctTitle') }} />
          <Stack.Screen name="pages" options={{ title: t('pages.title') }} />
          <Stack.Screen name="steps" options={{ title: t('steps.title') }} />
          <Stack.Screen name="help" options={{ title: t('help.title') }} />
          <Stack.Screen name="bedside" options={bedsideOptions} />
          <Stack.Screen name="index" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Screen
          name="notice"
          options={{ title: t('notice.title'), headerShown: isAccepted }}
        />
      </Stack>
      {isAccepted && <CaptureController />}
    </>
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
