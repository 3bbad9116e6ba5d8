import { router } from 'expo-router';
import { revised } from '@/domain/record';
import { useSaveDispute } from './mutations/useDisputeWrites';
import { useActiveDispute, useDisputes } from './queries/useDisputes';
import { useWording } from './useWording';

interface DisputePrompt {
  title: string;
  help: string;
  action: { title: string; onPress: () => void };
}

/** Why no event can be logged now, and the way out. Undefined when one can. */
export function useDisputePrompt(): DisputePrompt | undefined {
  const { t } = useWording();
  const dispute = useActiveDispute();
  const { disputes, unreadable } = useDisputes();
  const save = useSaveDispute();

  if (dispute?.status === 'active') return undefined;
  if (dispute) {
    const onPress = (): void => save.mutate(revised(dispute, { status: 'active' }));
    return {
      title: t('dispute.closed'),
      help: t('dispute.closedHelp'),
      action: { title: t('dispute.reopen'), onPress },
    };
  }
  const reason = disputes.length + unreadable > 0 ? 'unselected' : 'none';
  return {
    title: t(`dispute.${reason}`),
    help: t(`dispute.${reason}Help`),
    action:
      disputes.length > 0
        ? { title: t('dispute.choose'), onPress: () => router.navigate('/settings') }
        : { title: t('dispute.create'), onPress: () => router.navigate('/disputes/new') },
  };
}
