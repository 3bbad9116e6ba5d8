import { expect, test } from '@playwright/test';
import { NOISE_TYPES, ROOMS } from '@/domain/event';
import { wordingFor } from '@/i18n/wording';
import { documentOf, layOut } from '@/report/pdf/document';
import { aDispute, anEvent, aReport, aStep, manyEvents } from '../support/builders';
import { PAPERS, print } from './support/pdf';

const tight = (text) => text.replace(/\s/g, '');
const ROW_START = /^(\d+) \d\d:\d\d:\d\d /gm;
const varied = (index) => ({
  memo: `m${index}#`,
  type: NOISE_TYPES[index % 9] ?? null,
  room: ROOMS[index % 7],
  wokeMe: index % 23 === 0,
  ...[
    { source: 'manual', durationSec: 86_399 },
    { source: 'no_mic' },
    { dbOffset: -12.5, peakDb: 120, durationSec: 299 },
  ][index % 20],
});

/** Checks what must hold for any report, and returns its text. */
async function printChecked(context, report, paper) {
  const { t } = wordingFor(report.language);
  const parts = await layOut(report);
  const { pages, text, spills } = await print(context, documentOf(report, parts, 0).html, paper);
  const disclaimer = tight(t(`document.disclaimer.${report.layout}`));
  const isDiary = report.layout === 'diary';
  const columns = tight(t(isDiary ? 'document.diary.length' : 'document.column.remarksAndMemo'));

  expect(spills).toEqual([]);
  expect(pages).toHaveLength(parts.flat().length);
  pages.map(tight).forEach((page, index) => {
    const [body, footer] = page.split(disclaimer);
    expect(body.length).toBeGreaterThan(20);
    expect(body.endsWith(tight(t('document.column.remarksAndMemo')))).toBe(false);
    expect(footer).toContain(tight(t('document.page', { page: index + 1, pages: pages.length })));
    if (/m\d+#/.test(body)) expect(body.split(columns)).toHaveLength(2);
  });
  const numbers = [...text.matchAll(ROW_START)].map(([, number]) => Number(number));
  expect(numbers).toEqual(numbers.map((_, index) => index + 1));
  if (!isDiary) expect(numbers).toHaveLength(report.figures.count);
  expect(text).not.toContain(aDispute().name);
  return { text, pages };
}

for (const [paperName, paper] of Object.entries(PAPERS)) {
  for (const language of ['en', 'ko']) {
    for (const layout of ['full', 'diary']) {
      test.describe(`${layout}, ${language}, on ${paperName}`, () => {
        for (const count of [1, 200, 2000]) {
          test(`${count} events each appear once and in order, and an unticked one does not`, async ({
            context,
          }) => {
            const events = manyEvents(count + 1, varied);
            const report = aReport({
              events,
              language,
              layout,
              excludedEventIds: new Set([events[1].id]),
            });
            const { text } = await printChecked(context, report, paper);
            expect(text.match(/m\d+#/g)).toEqual(events.toSpliced(1, 1).map(({ memo }) => memo));
          });
        }

        test('the widest, tallest and oddest text fits, whole', async ({ context }) => {
          // Each has its own characters, so it can be found again across page breaks.
          const syllables = Array.from({ length: 500 }, (_, index) =>
            String.fromCharCode(0xbe60 + index),
          ).join('');
          const lines = Array.from({ length: 250 }, (_, index) => 'αβγδε'[index % 5])
            .join('\n')
            .replace('\n', '\n\n');
          const whole = ['W'.repeat(500), syllables, lines, '😡🔨'.repeat(250)];
          const tags = '<script>alert(1)</script><b>&amp;</b></p><img src=x>';
          const events = manyEvents(12, (index) => ({
            ...varied(index),
            wokeMe: index === 11,
            memo: [...whole, tags][index] ?? null,
          }));
          const dispute = aDispute({
            sourceDescription: '🏠'.repeat(100),
            request: '🙏\n'.repeat(99) + '🙏',
          });
          const sender = {
            reporterLabel: '🙂'.repeat(40),
            diaryName: '🐻'.repeat(40),
            diaryContact: '📞'.repeat(60),
            diaryAddress: '🏢'.repeat(120),
          };
          const steps = [aStep({ note: '@'.repeat(200) })];
          const report = aReport({
            events,
            language,
            layout,
            dispute,
            steps,
            sender,
          });

          const text = tight((await printChecked(context, report, paper)).text).replace(
            /W(?=ed|oke)/g,
            '',
          );
          for (const typed of [
            ...whole,
            dispute.sourceDescription,
            ...(layout === 'diary'
              ? Object.values(sender)
              : [sender.reporterLabel, dispute.request]),
            steps[0].note,
          ].map(tight)) {
            const own = new Set(typed);
            expect([...text].filter((character) => own.has(character)).join('')).toBe(typed);
          }
          expect(text).toContain(tight(tags));
        });
      });
    }
  }
}

test('200 memos on one date all appear, under a heading that repeats with the day’s totals', async ({
  context,
}) => {
  const events = Array.from({ length: 200 }, (_, index) => anEvent({ memo: `m${index}#` }));
  const { text, pages } = await printChecked(context, aReport({ events }), PAPERS.A4);
  expect(text.match(/m\d+#/g)).toEqual(events.map(({ memo }) => memo));
  for (const page of pages.slice(2))
    expect(page).toContain('Mon, 2 Mar 2026 (continued) 200 events · under 1 minute');
});

test('marks say how each record came about, and the diary has no dB', async ({ context }) => {
  const events = [
    anEvent({ source: 'manual', createdAt: '2026-03-04T08:15:00+09:00' }),
    anEvent({ source: 'no_mic' }),
    anEvent({
      dbOffset: 3,
      edited: true,
      original: { startedAt: '2026-03-02T22:41:00+09:00', durationSec: 7 },
    }),
  ];
  const { pages } = await printChecked(context, aReport({ events }), PAPERS.A4);
  for (const mark of [
    'manual: entered later, on 4 Mar 2026 08:15',
    'no level measured',
    'edited: first logged as 2 Mar 2026 22:41, 7 s',
    'dB offset: +3 dB',
  ]) {
    expect(tight(pages[1])).toContain(tight(mark));
  }
  const diary = await printChecked(context, aReport({ events, layout: 'diary' }), PAPERS.A4);
  expect(diary.text).not.toMatch(/dB|≈/);
  expect(tight(diary.text)).toContain('NameSignatureContactAddress');
});

for (const language of ['en', 'ko']) {
  test(`page one holds its longest texts and largest figures, in ${language}`, async ({
    context,
  }) => {
    const events = manyEvents(50_000, (index) => ({
      ...varied(index),
      ...[
        { source: 'manual', durationSec: 900 },
        { peakDb: 120, dbOffset: (index % 39) - 19.5 },
      ][index % 2],
    }));
    const report = aReport({
      events,
      language,
      layout: 'summary',
      period: { from: '2026-03-01', to: '2027-12-28' },
      dispute: aDispute({ sourceDescription: '🏠'.repeat(100), request: '🙏'.repeat(200) }),
      steps: events
        .filter((_, index) => index % 100 === 0)
        .map(({ startedAt }) => aStep({ date: startedAt.slice(0, 10), note: '뷁'.repeat(200) })),
      sender: { reporterLabel: '🙂'.repeat(40) },
      unreadable: 12_345,
    });
    const { html } = documentOf(report, await layOut(report), 0);
    const { pages, spills } = await print(context, html, PAPERS['iOS’s A4']);
    expect(spills).toEqual([]);
    expect(pages.map(tight)).toEqual([expect.stringContaining(report.request)]);
  });

  test(`every memo starts in the same column, whatever the type, in ${language}`, async ({
    page,
  }) => {
    const events = manyEvents(9, (index) => ({
      type: NOISE_TYPES[index],
      durationSec: 599,
      memo: 'א',
    }));
    const report = aReport({ events, language });
    await page.setContent(documentOf(report, await layOut(report), 0).html);
    const lefts = await page
      .locator('bdi')
      .evaluateAll((memos) => memos.map(({ offsetLeft }) => offsetLeft));
    expect(lefts).toEqual(events.map(() => lefts[0]));
  });
}

test('a right-to-left memo reads in its own order', async ({ page }) => {
  const report = aReport({ events: [anEvent({ memo: 'שמעתי TV בלילה' })] });
  await page.setContent(documentOf(report, await layOut(report), 0).html);
  const [first, second, third] = await page.getByText('שמעתי').evaluate(({ lastChild }) =>
    ['שמעתי', 'TV', 'בלילה'].map((word) => {
      const range = new Range();
      range.setStart(lastChild, lastChild.data.indexOf(word));
      range.setEnd(lastChild, lastChild.data.indexOf(word) + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(first > second && second > third).toBe(true);
});
