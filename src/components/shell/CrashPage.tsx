import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { Page } from '../common/Page';
import { StatusMessage } from '../common/StatusMessage';

export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useWording();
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
