import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { ko } from 'date-fns/locale/ko';
import fc from 'fast-check';
import Papa from 'papaparse';
import { eventSchema, NOISE_TYPES } from '@/domain/event';
import { toTimestamp } from '@/domain/localTime';
import { eventOf } from '@/notes/review';
import { writeCsv } from '@/report/csv';
import { anEvent, aReport, DISPUTE_ID } from '../../support/builders';
import { memoryFiles } from '../../support/memoryFiles';
import { read } from '../../support/notes';

const MEMOS = [
  '쿵쿵',
  '의자 끄는 소리',
  '1103호 쿵 3회',
  '반복되는 소리',
  '시끄러움',
  '일어남 쿵',
  'thud, then "more"',
  'May be a bang',
  'kid sat down, thump',
];
const anyNote = fc
  .record({
    minute: fc.integer({ min: 0, max: 355 * 1440 }),
    minutes: fc.integer({ min: 1, max: 600 }),
    memo: fc.constantFrom(...MEMOS),
  })
  .map(({ minute, minutes, memo }) => {
    const start = addMinutes(new Date(2026, 0, 10), minute);
    return { start, end: addMinutes(start, minutes), minutes, memo };
  });
const anyNotes = fc
  .uniqueArray(anyNote, { minLength: 1, maxLength: 6, selector: ({ start }) => +start })
  .map((notes) => notes.sort((a, b) => a.start - b.start));

const inKorean = (date, pattern) => format(date, pattern, { locale: ko });
const spoken = (date) => {
  const part = ['새벽', '아침', '낮', '밤'][Math.floor(date.getHours() / 6)];
  return `${part} ${format(date, 'h시')} ${date.getMinutes() === 30 ? '반' : format(date, 'm분')}`;
};
const lines = (write) => (notes) => notes.map(write).join('\n');
const table = (delimiter, header, cells) => (notes) =>
  Papa.unparse([['Upstairs'], header, ...notes.map(cells)], { delimiter, newline: '\n' });

const WITH_LENGTH = {
  iso: lines(
    ({ start, minutes, memo }) => `${format(start, 'yyyy-MM-dd HH:mm')} ${memo} ${minutes}분`,
  ),
  dotted: lines(
    ({ start, end, memo }) =>
      `${inKorean(start, 'yyyy. M. d.(E) a h:mm')}~${format(end, 'h:mm')} ${memo}`,
  ),
  english: lines(
    ({ start, end, memo }) =>
      `${format(start, 'd MMM yyyy h:mmaaa')}-${format(end, 'h:mmaaa')} ${memo}`,
  ),
  slashed: lines(
    ({ start, minutes, memo }) => `${format(start, 'M/d h:mm a')} ${memo} for ${minutes} min`,
  ),
  tabs: table('\t', ['날짜', '시간', '지속시간(분)', '내용'], ({ start, minutes, memo }) => [
    format(start, 'yyyy-MM-dd'),
    inKorean(start, 'a h:mm'),
    minutes,
    memo,
  ]),
  commas: table(',', ['Notes', 'Minutes', 'Date'], ({ start, minutes, memo }) => [
    memo,
    minutes,
    format(start, 'yyyy-MM-dd HH:mm'),
  ]),
  semicolons: table(';', ['Date', 'Start', 'End', 'Notes'], ({ start, end, memo }) => [
    format(start, 'MMM d, yyyy'),
    format(start, 'h:mm a'),
    format(end, 'h:mm a'),
    memo,
  ]),
};
const ONCE = {
  spoken: lines(({ start, memo }) => `${format(start, 'M월 d일')} ${spoken(start)} ${memo}`),
  headed: lines(({ start, memo }) => `${format(start, 'M월 d일')}\n- ${spoken(start)} ${memo}`),
  android: lines(
    ({ start, memo }) => `${inKorean(start, 'yyyy년 M월 d일 a h:mm')}, 이름 : ${memo}`,
  ),
  ios: lines(({ start, memo }) => `${inKorean(start, 'yyyy. M. d. a h:mm')}, 이름 : ${memo}`),
  windows: lines(
    ({ start, memo }) =>
      `------- ${inKorean(start, 'yyyy년 M월 d일 EEEE')} -------\n[이름] [${inKorean(start, 'a h:mm')}] ${memo}`,
  ),
};
const FORMS = { ...WITH_LENGTH, ...ONCE };
const TABLES = ['tabs', 'commas', 'semicolons'];

const RESPELLINGS = {
  none: (text) => text,
  capitals: (text) => text.toUpperCase(),
  spacing: (text) => text.replaceAll(' ', ' \u00a0\u3000'),
  emptyRows: (text) => `\n${text.replaceAll('\n', '\n \n')}\n`,
  fullWidth: (text) =>
    text.replace(/[\d:]/g, (digit) => String.fromCharCode(digit.charCodeAt(0) + 0xfee0)),
  windowsEnds: (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  oldMacEnds: (text) => text.replaceAll('\n', '\r'),
  bullets: (text, form) => (TABLES.includes(form) ? text : text.replace(/^/gm, '• ')),
};

test.each(Object.keys(FORMS))(
  'events written in the %s form read back, however respelled',
  (form) =>
    fc.assert(
      fc.asyncProperty(
        anyNotes,
        fc.constantFrom(...Object.keys(RESPELLINGS)),
        async (notes, respelling) => {
          const text = RESPELLINGS[respelling](FORMS[form](notes), form);
          const reading = await read(text, { answers: { order: 'monthFirst' } });
          expect(reading.unread).toEqual([]);
          expect(
            reading.notes.map(({ timings, question, doubt, details }) => ({
              timings,
              question,
              doubt,
              memo: details.memo.toLowerCase(),
            })),
          ).toEqual(
            notes.map(({ start, minutes, memo }) => ({
              timings: [
                { startedAt: toTimestamp(start), durationSec: form in ONCE ? 1 : minutes * 60 },
              ],
              memo: memo.toLowerCase(),
            })),
          );
        },
      ),
    ),
);

test('the app’s own CSV reads back, without levels or marks', () => {
  const anyFields = fc.record({
    durationSec: fc.integer({ min: 1, max: 300 }),
    type: fc.constantFrom(null, ...NOISE_TYPES),
    memo: fc.constantFrom(null, '=1+1', '3 Mar 22:00\nfor 5 min', 'edited again', ...MEMOS),
    wokeMe: fc.constantFrom(true, undefined),
  });
  return fc.assert(
    fc.asyncProperty(
      anyFields,
      fc.nat(30 * 86_400),
      fc.constantFrom('en', 'ko'),
      async ({ durationSec, ...details }, second, language) => {
        const startedAt = toTimestamp(new Date(2026, 2, 1, 0, 0, second));
        const events = [anEvent({ ...details, startedAt, durationSec, dbOffset: 3 })];
        const files = memoryFiles();
        const { name } = await writeCsv(aReport({ events, language }), files);
        const { notes } = await read(files.written.get(name));
        expect(notes.map((note) => [note.timings, note.details])).toEqual([
          [[{ startedAt, durationSec }], details],
        ]);
      },
    ),
  );
});

test('mutated text never throws, and gives only events that the store takes', () => {
  const anyPiece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(
      ...'0 1 9 00 99 9999 : . / - ~ " , ; \t \n 시 분 일 월 년 밤 반 까지 째 pm h Z \ud83d \ue000'.split(
        ' ',
      ),
    ),
  );
  const anyEdits = fc.array(
    fc.tuple(fc.nat(), fc.nat(3), anyPiece, fc.constantFrom(1, 1, 1, 1, 400)),
    { maxLength: 12 },
  );
  return fc.assert(
    fc.asyncProperty(
      anyNotes,
      fc.constantFrom(...Object.keys(FORMS)),
      anyEdits,
      async (notes, form, edits) => {
        const text = edits.reduce((edited, [place, removed, piece, times]) => {
          const at = place % (edited.length + 1);
          return edited.slice(0, at) + piece.repeat(times) + edited.slice(at + removed);
        }, FORMS[form](notes));
        const reading = await read(text, {
          answers: { order: 'dayFirst', unit: 'hours', sent: 'atEnd' },
        });
        for (const note of reading.notes) {
          for (const timing of note.timings) {
            expect(
              eventSchema.safeParse(eventOf(note, { timing }, DISPUTE_ID)).error,
            ).toBeUndefined();
          }
        }
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 500) },
  );
});
