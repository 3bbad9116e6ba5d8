import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWrite } from '@/hooks/mutations/useWrite';
import { useDisputes } from '@/hooks/queries/useDisputes';
import { useReread } from '@/hooks/queries/useReread';
import { useSettings } from '@/hooks/queries/useSettings';
import { useWording } from '@/hooks/useWording';
import { useServices } from '@/services/services';
import { Banner } from '../ui/Banner';

interface RestoreNoticeProps {
  /** Beside the restore button, it offers a way out to someone who has no backup file. */
  canDismiss?: boolean;
}

/** Says that records may be missing, after an unfinished restore or a salvage, until a restore. */
export function RestoreNotice({ canDismiss }: RestoreNoticeProps): ReactNode {
  const { t, dateTime } = useWording();
  const { repository } = useServices();
  const reread = useReread();
  const [unfinished, ...others] = useSettings().unfinishedRestores;
  const { disputes, salvagedIds } = useDisputes();
  const salvaged = disputes.find(({ id }) => salvagedIds?.includes(id));
  const dismiss = useWrite(async () => {
    if (unfinished) await repository.saveSettings({ unfinishedRestores: others });
    else if (salvaged) await repository.saveDispute(salvaged);
    await reread();
  });

  const text = unfinished
    ? t('restore.unfinished', { at: dateTime(unfinished) })
    : salvaged && t('restore.salvaged', { name: salvaged.name });
  if (!text) return null;
  const action = canDismiss
    ? { title: t('restore.dismiss'), onPress: () => dismiss.mutate() }
    : { title: t('restore.openSettings'), onPress: () => router.navigate('/settings') };
  return <Banner text={text} actions={[action]} />;
}
