import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSettings } from '@/hooks/queries/useSettings';

export default function NotFound(): ReactNode {
  return <Redirect href={useSettings().disclaimerAcceptedAt ? '/record' : '/notice'} />;
}
