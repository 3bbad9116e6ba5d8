import type { Dispute } from '@/domain/dispute';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { PortableSettings } from './format';

interface Context {
  current: Settings;
  /** The disputes on this phone, and those of the backup that are being restored. */
  ours: readonly Dispute[];
  theirs: readonly Dispute[];
  bringsBack: boolean;
}

/** The backup's settings fill in only what the person has not set or cleared on this phone. */
export function restoredSettings(
  { activeDisputeId, ...preferences }: PortableSettings,
  { current, ours, theirs, bringsBack }: Context,
): Partial<Settings> {
  const addsDispute = theirs.some(({ id }) => !ours.some((dispute) => dispute.id === id));
  function isWanted(key: keyof typeof preferences): boolean {
    if (current[key] !== DEFAULT_SETTINGS[key] || current[key] === preferences[key]) return false;
    if (current.cleared.some((cleared) => cleared === key)) return bringsBack;
    // Memos that are off on a phone in use may be off by choice.
    return key === 'includeMemosDefault' ? addsDispute && ours.length === 0 : addsDispute;
  }
  const changes: Partial<Settings> = Object.fromEntries(
    (Object.keys(preferences) as (keyof typeof preferences)[])
      .filter(isWanted)
      .map((key) => [key, preferences[key]]),
  );
  const selected =
    theirs.find(({ id }) => id === activeDisputeId) ??
    theirs.find(({ status }) => status === 'active') ??
    theirs.at(0);
  const hasSelection = ours.some(({ id }) => id === current.activeDisputeId);
  return selected && !hasSelection ? { ...changes, activeDisputeId: selected.id } : changes;
}
