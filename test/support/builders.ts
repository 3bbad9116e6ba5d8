import type { Dispute } from '@/domain/dispute';
import { compareEvents, type NoiseEvent } from '@/domain/event';
import type { Step } from '@/domain/step';
import { buildReport, type ReportRequest } from '@/report/model';

export const DISPUTE_ID = '6f1c2a9e-3b7d-4c58-9a10-5e2d8b4f7c01';
const CREATED = '2026-03-01T09:00:00.000+09:00';

let serial = 0;
const nextId = () => `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`;

export const aDispute = (fields: Partial<Dispute> = {}): Dispute => ({
  id: DISPUTE_ID,
  name: 'My private name',
  sourceDescription: 'unit above',
  startDate: '2026-03-01',
  status: 'active',
  createdAt: CREATED,
  updatedAt: CREATED,
  ...fields,
});

export function anEvent(fields: Partial<NoiseEvent> = {}): NoiseEvent {
  const { startedAt = '2026-03-02T22:30:00.000+09:00', source = 'measured' } = fields;
  return {
    id: nextId(),
    disputeId: DISPUTE_ID,
    startedAt,
    durationSec: 10,
    peakDb: source === 'measured' ? 60 : null,
    avgDb: source === 'measured' ? 50 : null,
    type: null,
    memo: null,
    source,
    edited: false,
    createdAt: startedAt,
    updatedAt: startedAt,
    ...fields,
  };
}

export const aStep = (fields: Partial<Step> = {}): Step => ({
  id: nextId(),
  disputeId: DISPUTE_ID,
  date: '2026-03-03',
  kind: 'office',
  note: null,
  createdAt: CREATED,
  updatedAt: CREATED,
  ...fields,
});

export const aReport = ({ events = [anEvent()], ...fields }: Partial<ReportRequest> = {}) =>
  buildReport({
    dispute: aDispute(),
    events: [...events].sort(compareEvents),
    steps: [],
    period: { from: '2026-03-01', to: '2026-03-31' },
    excludedEventIds: new Set(),
    includeMemos: true,
    includeSteps: true,
    sender: {},
    unreadable: 0,
    awaitsRestore: false,
    allDates: { from: '2026-01-01', to: '2026-12-31' },
    language: 'en',
    layout: 'full',
    generatedOn: '2026-04-01',
    ...fields,
  });

/** A backup file's contents, with only the keys that the format requires. */
export const aBackup = (fields = {}) => ({
  format: 'noise-log-backup',
  version: 2,
  exportedAt: CREATED,
  disputes: [aDispute()],
  events: [],
  ...fields,
});

/** In order from 1 March, 17 minutes apart. */
export const manyEvents = (count: number, fieldsOf = (_index: number) => ({})) =>
  Array.from({ length: count }, (_, index) => {
    const wall = new Date(Date.UTC(2026, 2, 1) + index * 17 * 60_000);
    return anEvent({ startedAt: wall.toISOString().replace('Z', '+09:00'), ...fieldsOf(index) });
  });
