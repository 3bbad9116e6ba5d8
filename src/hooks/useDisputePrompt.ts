import { router } from 'expo-router';
import { useState } from 'react';
import { revised } from '@/domain/record';
import { useSaveDispute } from './mutations/useDisputeWrites';
import { useActiveDispute, useDisputes } from './queries/useDisputes';
import { useWording } from './useWording';

interface DisputePrompt {
  title: string;
  help: string;
  action: { title: string; onPress: () => void };
  /** Set while the dispute switcher is to be shown. */
  switcher?: { onClose: () => void };
}

/** For when no event can be logged: why not, and the way out. */
export function useDisputePrompt(): DisputePrompt {
  const { t } = useWording();
  const dispute = useActiveDispute();
  const { disputes, unreadable } = useDisputes();
  const save = useSaveDispute();
  const [isChoosing, setChoosing] = useState(false);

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
    switcher: isChoosing ? { onClose: () => setChoosing(false) } : undefined,
    action:
      disputes.length > 0
        ? { title: t('dispute.choose'), onPress: () => setChoosing(true) }
        : { title: t('dispute.create'), onPress: () => router.navigate('/disputes/new') },
  };
}
