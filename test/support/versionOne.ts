import type { Dispute } from '@/domain/dispute';
import type { NoiseEvent } from '@/domain/event';
import { pageRefOf } from '@/storage/keyValue/format';

const PAGE_EVENTS = 280;

/** A log as version 1 stored it: pages that are bare lists, no seals and no spare copy. */
export function versionOneValues(dispute: Dispute, log: readonly NoiseEvent[]) {
  const values: Record<string, string> = {};
  const events = [...log];
  const pages = [];
  for (let serial = 1; events.length > PAGE_EVENTS; serial++) {
    const page = events.splice(0, PAGE_EVENTS);
    values[`noiselog:page:${dispute.id}:${serial}`] = JSON.stringify(page);
    pages.push(pageRefOf(serial, page));
  }
  values[`noiselog:dispute:${dispute.id}`] = JSON.stringify({ version: 1, pages, events, dispute });
  return values;
}
