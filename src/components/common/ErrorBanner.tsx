import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { describeError } from '@/i18n/errors';
import { Banner } from '../ui/Banner';

/** A native modal covers the toast, so sheets and dialogs show their own errors too. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const words = useWording();
  return Boolean(error) && <Banner tone="red" text={describeError(error, words)} />;
}
