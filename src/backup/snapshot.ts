import { timestampNow } from '@/domain/localTime';
import type { Repository } from '@/storage/repository';
import { portableSettingsSchema, type Backup } from './format';

/** What the store could not give. */
export interface Gaps {
  unreadableRecords: number;
  /** Each with all its records, whose number is not known. */
  unreadableDisputes: number;
  /** Each may lack some records. */
  salvagedIds: readonly string[];
}

/** All that a backup made now would hold. */
export interface Snapshot extends Backup {
  gaps: Gaps;
}

export const isWhole = (gaps: Gaps): boolean =>
  gaps.unreadableRecords + gaps.unreadableDisputes + gaps.salvagedIds.length === 0;

export async function takeSnapshot(repository: Repository): Promise<Snapshot> {
  const { disputes, unreadable, salvagedIds = [] } = await repository.listDisputes();
  const snapshot: Snapshot = {
    exportedAt: timestampNow(),
    disputes: [...disputes],
    events: [],
    steps: [],
    settings: portableSettingsSchema.parse(await repository.loadSettings()),
    gaps: { unreadableRecords: 0, unreadableDisputes: unreadable, salvagedIds },
  };
  for (const { id } of disputes) {
    const log = await repository.listEvents(id);
    snapshot.gaps.unreadableRecords += log.unreadable;
    snapshot.events = snapshot.events.concat(log.events);
    snapshot.steps = snapshot.steps.concat(await repository.listSteps(id));
  }
  return snapshot;
}
