import { screen } from 'expo-router/testing-library';
import { WebView } from 'react-native-webview';
import { aDispute, manyEvents } from '../support/builders';
import { memoryRepository } from '../support/memoryRepository';
import { launch, see, SET_UP, tap, wait } from './support/app';
import { phone } from './support/natives';

async function openReport() {
  await tap('Report');
  await wait(500);
}

/** A store whose logs pass through `alter`. */
function storeWith(alter) {
  const repository = memoryRepository({
    disputes: [aDispute()],
    events: manyEvents(6),
    settings: SET_UP,
  });
  const listEvents = async (id, window) => alter(await repository.listEvents(id), window);
  return { ...repository, listEvents };
}

test('Patterns and Report give the sentence, the summary and a shared PDF', async () => {
  await launch({ events: manyEvents(6) });
  await tap('Patterns');
  see('100% of noise was logged between 00:00 and 02:00, mostly on weekends.');
  await openReport();
  await tap('Copy summary');
  expect(phone.clipboard).toContain('6 events');
  await tap('Create PDF');
  expect(phone.prints).toEqual([]);
  await tap('Share');
  expect(phone.shares).toMatchObject([
    { uri: expect.stringMatching(/\/Noise-report_2026-03-01_2026-03-18\.pdf$/) },
  ]);
});

test('View pages shows one page at a time, with scripts and links off', async () => {
  await launch({ events: manyEvents(6) });
  await openReport();
  await tap('View pages');
  await wait(500);
  await tap('Next page');
  see('Page 2 of 2');
  const { props } = screen.UNSAFE_getByType(WebView);
  expect(props.source.html.match(/page \d \/ 2/g)).toEqual(['page 2 / 2']);
  expect(props).toMatchObject({ javaScriptEnabled: false, originWhitelist: ['*'] });
  expect(
    ['about:blank', 'tel:0', 'https://example.invalid'].map((url) =>
      props.onShouldStartLoadWithRequest({ url }),
    ),
  ).toEqual([true, false, false]);
});

test('the dialog before a CSV says how many records could not be read', async () => {
  await launch({ repository: storeWith((log) => ({ ...log, unreadable: 281 })) });
  await openReport();
  await tap('Export CSV');
  see(/^281 records could not be read/);
});

test('a log that is only partly read makes no report', async () => {
  const recentOnly = (log, window) =>
    window ? { ...log, since: '2026-02-01' } : new Promise(() => undefined);
  await launch({ repository: storeWith(recentOnly) });
  await openReport();
  expect(screen.getByLabelText('Create PDF')).toBeEnabled();
  await tap('All');
  for (const name of ['Create PDF', 'Copy summary', 'Export CSV', 'Share page one only'])
    expect(screen.getByLabelText(name)).toBeDisabled();
});

test('after an unfinished restore, a report says that its totals may be too low', async () => {
  const repository = storeWith((log) => log);
  await repository.saveSettings({ unfinishedRestores: ['2026-03-01T09:00:00+09:00'] });
  await launch({ repository });
  await openReport();
  await tap('Create PDF');
  see('Some records may be missing, so the totals may be too low.');
});

test('a noise logged while the log is being read is in the report', async () => {
  let finish;
  const slowly = (log, window) =>
    window
      ? { ...log, since: '2026-02-01' }
      : new Promise((resolve) => (finish = () => resolve(log)));
  await launch({ repository: storeWith(slowly) });
  await openReport();
  await tap('Record');
  await tap('Just heard it');
  finish();
  await openReport();
  see(/^7 events · /);
});
