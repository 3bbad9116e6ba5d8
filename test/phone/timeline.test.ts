import { screen } from 'expo-router/testing-library';
import { launch, see, tap } from './support/app';
import { pick } from './support/pickers';

test('the system’s pickers set a manual event’s start, and a future one is refused', async () => {
  const app = await launch({ url: '/timeline' });
  await tap('Add a past event');
  await pick('Start time', new Date(2026, 0, 15, 23, 50));
  await tap('Save');
  see('The start time can’t be in the future.');
  await pick('Date', new Date(2026, 2, 10, 12));
  await tap('Save');
  expect(await app.events()).toMatchObject([
    { startedAt: expect.stringMatching(/^2026-03-10T23:50:00/) },
  ]);
  see('Tue, 10 Mar 2026');
});

test('Save after "Save and add another", with nothing entered, adds no second event', async () => {
  const app = await launch({ url: '/events/new' });
  await tap('Yesterday');
  await tap('Save and add another');
  await tap('Save');
  expect(await app.events()).toHaveLength(1);
  expect(screen).toHavePathname('/timeline');
});

test('a hidden Timeline is not drawn again for a tap on Record, and catches up when shown', async () => {
  await launch({ url: '/timeline' });
  const rows = () => screen.queryAllByLabelText(/^\d\d:\d\d · once/, { hidden: true });
  await tap('Record');
  await tap('Just heard it');
  expect(rows()).toHaveLength(0);
  await tap('Timeline');
  expect(rows()).toHaveLength(1);
});
