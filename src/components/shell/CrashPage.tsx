import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { logError } from '@/lib/logError';
import { Page } from '../common/Page';
import { StatusMessage } from '../common/StatusMessage';

export function CrashPage({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useWording();
  useEffect(() => logError('Drawing a screen', error), [error]);
  const action = { title: t('action.retry'), onPress: retry };
  return (
    <Page>
      <StatusMessage
        icon="warning-outline"
        tone="red"
        title={t('state.crashed')}
        help={t('state.crashedHelp')}
        action={action}
      />
    </Page>
  );
}
