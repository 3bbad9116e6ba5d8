import { useRef, useState, type ReactNode } from 'react';
import { isWhole, takeSnapshot, type Gaps, type Snapshot } from '@/backup/snapshot';
import { receiptFor } from '@/backup/status';
import { writeBackup } from '@/backup/writeBackup';
import type { BackupReceipt } from '@/domain/backupReceipt';
import { useSaveReceipt } from '@/hooks/backup/useBackupStatus';
import { useWrite } from '@/hooks/mutations/useWrite';
import { useDisputes } from '@/hooks/queries/useDisputes';
import type { MakeFiles } from '@/hooks/useShareFlow';
import { useWording } from '@/hooks/useWording';
import { stageOf } from '@/lib/job';
import { useServices } from '@/services/services';
import { ShareDialog } from '../common/ShareDialog';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

function GapsBanner({ gaps }: { gaps: Gaps }): ReactNode {
  const { t } = useWording();
  const counts = [
    ['records', gaps.unreadableRecords],
    ['disputes', gaps.unreadableDisputes],
    ['salvaged', gaps.salvagedIds.length],
  ] as const;
  const text = counts
    .flatMap(([kind, count]) => (count > 0 ? t(`backup.gaps.${kind}`, { count }) : []))
    .join(' ');
  return !isWhole(gaps) && <Banner tone="red" title={t('backup.incomplete')} text={text} />;
}

function BackupDialog({
  snapshot,
  onClose,
}: {
  snapshot: Snapshot;
  onClose: () => void;
}): ReactNode {
  const { t } = useWording();
  const { files } = useServices();
  const saveReceipt = useSaveReceipt();
  const receipt = useRef<BackupReceipt>(undefined);
  const make: MakeFiles = async (job) => {
    receipt.current = await receiptFor(snapshot, stageOf(job, 0, 0.4));
    return [await writeBackup(snapshot, files, stageOf(job, 0.4, 1))];
  };
  // A file that never reached the share sheet is no backup.
  const onShared = (): void => {
    if (receipt.current) saveReceipt.mutate(receipt.current);
    onClose();
  };
  return (
    <ShareDialog make={make} onShared={onShared} onClose={onClose}>
      <GapsBanner gaps={snapshot.gaps} />
      <Banner icon="lock-open" text={t('backup.readable')} />
    </ShareDialog>
  );
}

/** Reads everything first, so that the dialog can say what the file will lack. */
export function SaveBackupButton(): ReactNode {
  const { t } = useWording();
  const { repository } = useServices();
  const hasDisputes = useDisputes().disputes.length > 0;
  const [snapshot, setSnapshot] = useState<Snapshot>();
  const prepare = useWrite(async () => setSnapshot(await takeSnapshot(repository)));
  return (
    <>
      <Button
        title={t('backup.save')}
        icon="share-outline"
        disabled={!hasDisputes || prepare.isPending}
        onPress={() => prepare.mutate()}
      />
      {snapshot && <BackupDialog snapshot={snapshot} onClose={() => setSnapshot(undefined)} />}
    </>
  );
}
