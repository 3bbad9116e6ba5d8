import Ionicons from '@expo/vector-icons/Ionicons';
import { hide } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useDisputesQuery } from '@/hooks/queries/useDisputes';
import { useSettingsQuery } from '@/hooks/queries/useSettings';
import { bestEffort } from '@/lib/bestEffort';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/theme';
import { ReadFailure } from '../common/ReadFailure';
import { Column } from '../ui/Layout';

/** Holds the splash screen until the store has opened, and says so if it can't. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const { files } = useServices();
  const { colors } = useTheme();
  const settings = useSettingsQuery();
  const disputes = useDisputesQuery();
  const isWaiting = settings.isPending || disputes.isPending;
  const error = settings.error ?? disputes.error;

  useEffect(() => bestEffort(Ionicons.loadFont(), 'Loading the icons'), []);
  // Not straight after sharing: on Android the receiver may read the file later.
  useEffect(() => bestEffort(files.clearTemporary(), 'Clearing temporary files'), [files]);
  useEffect(() => {
    if (!isWaiting) hide();
  }, [isWaiting]);

  if (isWaiting) return <Column fill style={{ backgroundColor: colors.header }} />;
  return error ? <ReadFailure error={error} /> : children;
}
