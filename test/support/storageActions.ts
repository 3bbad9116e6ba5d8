import fc from 'fast-check';
import { revised } from '@/domain/record';
import { anyTimestamp } from './arbitraries';
import { aDispute, anEvent, aStep } from './builders';
import { COPIES } from './phoneStore';

// Some forty events with this memo fill a page.
const BULKY = '😡'.repeat(500);

const sometimes = (arbitrary, oneIn) =>
  fc.noBias(fc.oneof({ arbitrary: fc.constant(undefined), weight: oneIn - 1 }, arbitrary));

/** Something that a person does, and what goes wrong around it. */
export const anyAction = fc.record({
  kind: fc.constantFrom(
    ...'save saveMany saveMany saveMany edit edit editMany delete deleteMany move move'.split(' '),
    ...'step deleteStep deleteDispute settings restore restore maintain'.split(' '),
  ),
  slot: fc.constantFrom(0, 0, 0, 1),
  startedAt: anyTimestamp,
  times: fc.noShrink(fc.array(anyTimestamp, { minLength: 3, maxLength: 18, size: 'max' })),
  pick: fc.noBias(fc.nat()),
  restarts: fc.boolean(),
  damage: sometimes(
    fc.record({
      copy: fc.constantFrom(...COPIES),
      how: fc.constantFrom('letter', 'cut', 'drop', 'erase'),
    }),
    3,
  ),
  failedReads: sometimes(
    fc.record({
      copies: fc.subarray([...COPIES], { minLength: 1 }),
      keys: fc.constantFrom(/./, /\*/, /dispute/, /page/, /page.*[02468]$/, /ids|deleted|settings/),
    }),
    3,
  ),
  mishap: sometimes(
    fc.record({
      after: fc.oneof(fc.nat(1), fc.nat(12)),
      repeats: fc.constantFrom(0, 0, 1, 5),
      lands: fc.boolean(),
      tears: fc.boolean(),
      hangs: fc.boolean(),
      isFatal: fc.boolean(),
    }),
    2,
  ),
  freeBytes: sometimes(fc.nat(50_000), 6),
  landsHung: fc.boolean(),
  afterFailure: fc.constantFrom('retry', 'restart', 'carryOn'),
});

/** The action as a call that the real repository and the plain one both take. */
export function callFor({ kind, slot, startedAt, times, pick }, { disputes, events, steps }) {
  const [disputeId, otherId] = [disputes[slot]?.id, disputes[1 - slot]?.id];
  if (!disputeId || (kind === 'move' && !otherId)) {
    const { id } = aStep();
    return ['saveDispute', aDispute({ id: `a:${id.slice(-9)}` })];
  }
  const isOwn = (record) => record.disputeId === disputeId;
  const own = events.filter(isOwn);
  const picked = own[pick % own.length];
  const some = own.filter(
    (event, index) => event === picked || index % (1 + (pick % 4) ** 2) === 0,
  );
  const fresh = (at, index = 0) =>
    anEvent({ disputeId, startedAt: at, memo: index % 3 ? null : BULKY });

  if (kind === 'settings') return ['saveSettings', { reporterLabel: String(pick) }];
  if (kind === 'deleteDispute') return pick % 4 ? ['deleteDispute', disputeId] : ['deleteAll'];
  if (kind === 'deleteStep' && steps.some(isOwn)) return ['deleteStep', steps.find(isOwn)];
  if (kind === 'step' || kind === 'deleteStep')
    return ['saveSteps', disputeId, [aStep({ disputeId })]];
  if (kind === 'saveMany' || !picked)
    return ['saveEvents', disputeId, times.flatMap((at) => Array(5).fill(at)).map(fresh)];
  if (kind === 'save') return ['saveEvent', fresh(startedAt)];
  if (kind === 'edit') return ['saveEvent', revised(picked, { startedAt })];
  if (kind === 'delete') return ['deleteEvents', disputeId, [picked]];
  if (kind === 'deleteMany') return ['deleteEvents', disputeId, some];
  const changed = some.map((event) =>
    revised(event, kind === 'move' ? { disputeId: otherId } : { type: 'pet' }),
  );
  return [kind === 'move' ? 'moveEvents' : 'saveEvents', disputeId, changed];
}

/** Damages or drops any one value of a copy, or erases all of it. */
export function applyDamage(store, { damage: { copy, how }, pick }) {
  if (how === 'erase' || store[copy].size === 0) return store[copy].clear();
  const key = [...store[copy].keys()][pick % store[copy].size];
  const change = (text) => {
    const at = pick % text.length;
    const rest = how === 'letter' ? (text[at] === '7' ? '8' : '7') + text.slice(at + 1) : '';
    return how === 'drop' ? undefined : text.slice(0, at) + rest;
  };
  store.damage(key, change, [copy]);
}
