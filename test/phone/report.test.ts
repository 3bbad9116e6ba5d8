import { manyEvents } from '../support/builders';
import { launch, see, tap } from './support/app';
import { phone } from './support/natives';

test('Patterns and Report give the sentence, the summary and a shared PDF', async () => {
  await launch({ events: manyEvents(6) });
  await tap('Patterns');
  see('100% of noise was logged between 00:00 and 02:00, mostly on weekends.');
  await tap('Report');
  await tap('Copy summary');
  expect(phone.clipboard).toContain('6 events');
  await tap('Create PDF');
  expect(phone.prints).toEqual([]);
  await tap('Share');
  expect(phone.shares).toMatchObject([
    { uri: expect.stringMatching(/\/Noise-report_2026-02-17_2026-03-18\.pdf$/) },
  ]);
});
