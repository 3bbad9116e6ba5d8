import fc from 'fast-check';
import { compareEvents } from '@/domain/event';
import { revised } from '@/domain/record';
import { anyDate, anyTimestamp } from '../../support/arbitraries';
import { aDispute, anEvent, aStep } from '../../support/builders';
import { memoryRepository } from '../../support/memoryRepository';
import { contentsOf, PhoneStore } from '../../support/phoneStore';

const RUNS = Number(process.env.RUNS ?? 100);
// JSON spends six bytes on each of these, so some forty events fill a page.
const BULKY = '\u0001'.repeat(500);

const anyAction = fc.record({
  kind: fc.constantFrom(
    ...[
      'save',
      'save',
      'saveMany',
      'saveMany',
      'saveMany',
      'edit',
      'edit',
      'editMany',
      'delete',
      'delete',
    ],
    ...['step', 'deleteDispute', 'restart'],
  ),
  disputeId: fc.constantFrom('a', 'a', 'a', 'a:1'),
  startedAt: anyTimestamp,
  times: fc.array(anyTimestamp, { minLength: 15, maxLength: 50, size: 'max' }),
  pick: fc.nat(),
  mishap: fc.option(fc.record({ after: fc.nat(3), lands: fc.boolean(), isFatal: fc.boolean() }), {
    freq: 2,
    nil: undefined,
  }),
  freeBytes: fc.oneof({ arbitrary: fc.constant(Infinity), weight: 5 }, fc.nat(150_000)),
  retries: fc.boolean(),
});

/** The action as a call that the real repository and the plain one both take. */
function callFor({ kind, disputeId, startedAt, times, pick }, { disputes, events }) {
  const own = events.filter((event) => event.disputeId === disputeId);
  const picked = own[pick % own.length];
  const fresh = (at) => anEvent({ disputeId, startedAt: at, memo: BULKY });
  if (!disputes.some(({ id }) => id === disputeId))
    return ['saveDispute', aDispute({ id: disputeId })];
  if (kind === 'deleteDispute') return ['deleteDispute', disputeId];
  if (kind === 'step') return ['saveSteps', disputeId, [aStep({ disputeId })]];
  if (kind === 'saveMany' || !picked) return ['saveEvents', disputeId, times.map(fresh)];
  if (kind === 'edit') return ['saveEvent', revised(picked, { startedAt })];
  if (kind === 'delete') return ['deleteEvents', disputeId, [picked]];
  if (kind === 'save') return ['saveEvent', fresh(startedAt)];
  const some = own.filter((_, index) => (index + pick) % 17 === 0);
  return ['saveEvents', disputeId, some.map((event) => revised(event, { type: 'pet' }))];
}

const outline = ({ disputes, events, steps, unreadable }) =>
  [...disputes, ...events, ...steps]
    .map(({ id, startedAt, updatedAt, type, memo }) =>
      [id, startedAt, updatedAt, type, memo?.length].join(),
    )
    .sort()
    .concat(`${unreadable} unreadable`)
    .join('\n');

test(
  'every acknowledged change survives, and a failed one is all or nothing',
  async () => {
    const seen = { failures: 0, landedFailures: 0, pagedRuns: 0 };
    const actions = fc.array(anyAction, { minLength: 6, maxLength: 16 });

    await fc.assert(
      fc.asyncProperty(actions, anyDate, async (sequence, since) => {
        const store = new PhoneStore();
        let real = store.launch();
        let expected = await contentsOf(memoryRepository());

        for (const action of sequence) {
          if (action.kind === 'restart') {
            real = store.launch();
            continue;
          }
          const [method, ...input] = callFor(action, expected);
          const model = memoryRepository(expected);
          await model[method](...input);
          const changed = await contentsOf(model);

          Object.assign(store, {
            mishap: action.mishap && { ...action.mishap },
            freeBytes: action.freeBytes,
          });
          const isAcknowledged = await real[method](...input).then(
            () => true,
            () => false,
          );
          Object.assign(store, { mishap: undefined, freeBytes: Infinity });
          if (store.isDead) real = store.launch();
          if (!isAcknowledged) seen.failures++;

          if (isAcknowledged || action.retries) {
            if (action.retries) await real[method](...input);
            expected = changed;
          } else {
            real = store.launch();
            const found = outline(await contentsOf(real));
            expect([outline(expected), outline(changed)]).toContain(found);
            if (found === outline(changed)) {
              expected = changed;
              seen.landedFailures++;
            }
          }
        }

        expect(outline(await contentsOf(real))).toBe(outline(expected));
        const reopened = store.launch();
        expect(outline(await contentsOf(reopened))).toBe(outline(expected));
        // No page is left that the heads do not list.
        expect(store.reads).toEqual(expect.arrayContaining(store.pageKeys()));
        if (store.pageKeys().length > 0) seen.pagedRuns++;

        const recent = await reopened.listEvents('a', { since, atLeast: 5 });
        const wanted = expected.events.filter(
          (event) => event.disputeId === 'a' && event.startedAt >= (recent.since ?? ''),
        );
        expect((recent.since ?? '') <= since).toBe(true);
        expect(recent.events.map(({ id }) => id)).toEqual(
          wanted.sort(compareEvents).map(({ id }) => id),
        );
      }),
      { numRuns: RUNS },
    );
    for (const count of Object.values(seen)) expect(count).toBeGreaterThan(RUNS / 20);
  },
  RUNS * 2000,
);
