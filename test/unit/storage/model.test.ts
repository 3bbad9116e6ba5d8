import fc from 'fast-check';
import { applyRestore } from '@/backup/applyRestore';
import { planRestore } from '@/backup/planRestore';
import { takeSnapshot } from '@/backup/snapshot';
import { compareEvents } from '@/domain/event';
import { idsOf } from '@/domain/record';
import { anyDate } from '../../support/arbitraries';
import { silenceErrorLog, waitOut } from '../../support/faults';
import { memoryRepository } from '../../support/memoryRepository';
import { PhoneStore } from '../../support/phoneStore';
import { anyAction, applyDamage, callFor } from '../../support/storageActions';

const RUNS = Number(process.env.RUNS ?? 100);
const seen = { failures: 0, landedFailures: 0, lateWrites: 0, damages: 0, moves: 0, pagedRuns: 0 };

silenceErrorLog();
beforeAll(() => jest.useFakeTimers({ now: Date.UTC(2026, 5) }));
afterAll(() => jest.useRealTimers());

const outline = ({ disputes, events, steps, settings, gaps }) =>
  [...disputes, ...events, ...steps]
    .map(({ id, disputeId, startedAt, updatedAt, durationSec, peakDb, type, memo }) =>
      [id, disputeId, startedAt, updatedAt, durationSec, peakDb, type, memo?.indexOf('7')].join(),
    )
    .sort()
    .concat(settings.reporterLabel, JSON.stringify(gaps))
    .join('\n');

/** One phone, and what it should hold. */
class Run {
  store = new PhoneStore();
  real = this.store.launch();
  /** A backup of each state so far. The last is the present one. */
  history = [];
  /** The copies damaged since the last repair. Damage to both is more than one failure. */
  hurt = new Set();

  get expected() {
    return this.history.at(-1);
  }

  restart = () => void (this.real = this.store.launch());

  async hurts(copy) {
    if ([...this.hurt].some((other) => other !== copy)) {
      await this.real.maintain('full');
      this.hurt.clear();
    }
    this.hurt.add(copy);
  }

  /** Returns whether the work was acknowledged. */
  async withFaults(action, work) {
    const { store } = this;
    const { mishap, failedReads, freeBytes = Infinity } = action;
    if (action.damage) {
      await this.hurts(action.damage.copy);
      applyDamage(store, action);
      seen.damages++;
    }
    if (mishap?.tears) await this.hurts('spare');
    if (action.restarts) this.restart();
    const failsToRead = (key, copy) =>
      failedReads?.copies.includes(copy) && failedReads.keys.test(key);
    Object.assign(store, { mishap: mishap && { ...mishap }, freeBytes, failsToRead });
    const [{ status }] = await waitOut(Promise.allSettled([work()]));
    Object.assign(store, { mishap: undefined, freeBytes: Infinity, failsToRead: () => false });
    if (store.isDead) this.restart();
    return status === 'fulfilled';
  }

  /** A backup of an earlier state has nothing to add, whatever can't be read at the time. */
  async restoreOld({ pick }) {
    const backup = {
      ...this.history[pick % this.history.length],
      settings: this.expected.settings,
    };
    const plan = await planRestore(backup, this.real);
    // The person is warned that this one may lose records.
    if (plan.rebuilt.length === 0) await applyRestore(plan, this.real);
  }

  async change(action) {
    const [method, ...input] = callFor(action, this.expected);
    const model = memoryRepository(this.expected);
    await model[method](...input);
    const changed = await takeSnapshot(model);
    let called;
    const call = () => (called = this.real)[method](...input);

    if (!(await this.withFaults(action, call))) {
      seen.failures++;
      const canCarryOn = called === this.real && /Event|Step|deleteDispute/.test(method);
      if (action.afterFailure === 'retry') await call();
      else if (action.afterFailure === 'carryOn' && canCarryOn) {
        // The next write to a dispute settles that the failed one did not happen.
        for (const { id } of this.expected.disputes) await this.real.saveSteps(id, []);
        return;
      } else {
        this.restart();
        const found = outline(await takeSnapshot(this.real));
        expect([outline(this.expected), outline(changed)]).toContain(found);
        await this.real.maintain('quick');
        if (found !== outline(changed)) return;
        seen.landedFailures++;
      }
    }
    if (method === 'moveEvents') seen.moves++;
    this.history = method === 'deleteAll' ? [changed] : [...this.history, changed];
  }

  async act(action) {
    if (action.kind === 'restore') {
      // Nobody gets to a restore without accepting the notice, which stores the settings.
      await this.real.saveSettings({});
      await this.withFaults(action, () => this.restoreOld(action));
    } else if (action.kind === 'maintain')
      await this.withFaults(action, () => this.real.maintain('full'));
    else await this.change(action);
    for (const land of action.landsHung ? this.store.hung.splice(0) : []) {
      await waitOut(Promise.resolve(land()));
      seen.lateWrites++;
    }
  }

  async check(since) {
    const { store, expected } = this;
    expect(outline(await takeSnapshot(this.real))).toBe(outline(expected));
    expect(outline(await takeSnapshot(store.launch()))).toBe(outline(expected));

    // After a repair, each copy alone holds each event once, and no deleted one.
    await store.launch().maintain('full');
    const { main, spare } = store.snapshot();
    for (const values of [main, spare]) {
      expect(outline(await takeSnapshot(new PhoneStore(values).launch()))).toBe(outline(expected));
      expect(Object.values(values).join().split('"startedAt"')).toHaveLength(
        expected.events.length + 1,
      );
    }
    if (store.pageKeys().length > 0) seen.pagedRuns++;

    for (const { id } of expected.disputes) {
      const recent = await store.launch().listEvents(id, { since, atLeast: 5 });
      const wanted = expected.events.filter(
        (event) => event.disputeId === id && event.startedAt >= (recent.since ?? ''),
      );
      expect((recent.since ?? '') <= since).toBe(true);
      expect(idsOf(recent.events)).toEqual(idsOf(wanted.sort(compareEvents)));
    }
  }
}

test(
  'no acknowledged change is lost, no deleted record comes back, and a failed change is all or none',
  async () => {
    const actions = fc.array(anyAction, { minLength: 6, maxLength: 16 });
    await fc.assert(
      fc.asyncProperty(actions, anyDate, async (sequence, since) => {
        const run = new Run();
        run.history.push(await takeSnapshot(memoryRepository()));
        for (const action of sequence) await run.act(action);
        await run.check(since);
      }),
      { numRuns: RUNS },
    );
    for (const count of Object.values(seen)) expect(count).toBeGreaterThan(RUNS / 20);
  },
  RUNS * 2000,
);
