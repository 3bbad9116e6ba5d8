import { editedEvent } from '@/domain/editing';
import { refusalOf, withPassage } from '@/notes/lines';
import { eventOf, tickedNotes } from '@/notes/review';
import { anEvent, DISPUTE_ID } from '../../support/builders';
import { outline, read } from '../../support/notes';

const NOTES = '11월 3일\n- 23:10 Music 20분\n11월 4일\n- 23:10 Music 20분\n11월 5일 11시 쿵';
const CORRECTION = {
  startedAt: '2026-10-01T01:00:00.000+09:00',
  durationSec: 5,
  type: 'pet',
  memo: 'other words',
};

describe('pasting again', () => {
  test('adds nothing, also after a row was corrected or its event edited', async () => {
    const [first, second, third] = (await read(NOTES)).notes;
    const events = [
      eventOf(first, { correction: CORRECTION }, DISPUTE_ID),
      editedEvent(eventOf(second, undefined, DISPUTE_ID), CORRECTION),
      eventOf(third, { timing: third.timings[1] }, DISPUTE_ID),
    ];
    const respelled = NOTES.replaceAll('- ', '•  ').replaceAll('\n', '\r\n\r\n').toUpperCase();
    const again = await read(`11월 1일 22:00 new\n${respelled}`, { events });
    expect(outline(again)).toEqual(['11-01 22:00']);
    expect(again.logged).toHaveLength(3);
  });

  test('knows a note by the key that is already stored', async () =>
    expect((await read('2026-11-03 23:10 발소리 20분')).notes[0].key).toBe(
      '9220b21a-dff6-5e67-8256-7e1c0d26ec96',
    ));

  test('leaves a repeated line, and one at a logged minute, to be ticked', async () => {
    const events = [anEvent({ startedAt: '2026-11-04T22:00:35.000+09:00' })];
    const reading = await read('11월 3일 23:10 쿵\n11월 3일 23:10 쿵\n11월 4일 22:00 쿵', {
      events,
    });
    expect(outline(reading)).toEqual([
      '11-03 23:10',
      '(repeated) 11-03 23:10',
      '(sameMinute) 11-04 22:00',
    ]);
    expect(new Set(reading.notes.map(({ key }) => key)).size).toBe(3);
  });
});

test('only ticked notes with an answer are ready', async () => {
  const { notes } = await read(`${NOTES}\n11월 6일 14:00 조용함`);
  const lines = (decisions) => {
    const { ready, open } = tickedNotes(
      notes,
      new Map(decisions.map((decision, index) => [notes[index].key, decision])),
    );
    return [ready, open].map((list) => list.map(({ line }) => line));
  };
  expect(lines([])).toEqual([[2, 4], [5]]);
  expect(
    lines([{ isTicked: false }, {}, { timing: notes[2].timings[1] }, { isTicked: true }]),
  ).toEqual([[4, 5, 6], []]);
});

test('a line that is not read is named by its number, and can be written anew', async () => {
  const text = 'Date,Time,Notes\r\n\r\n3 Nov,,"two\r\nlines"\r\n4 Nov,23:00,';
  const [unread] = (await read(text)).unread;
  expect(unread).toMatchObject({ line: 3, cause: 'noTime' });
  expect(outline(await read(withPassage(text, { ...unread, text: '3 Nov,22:00,' })))).toEqual([
    '11-03 22:00',
    '11-04 23:00',
  ]);
});

test.each([
  ['only spaces', ' \n', 'empty'],
  ['5,000 lines', 'a\r\n'.repeat(5000), undefined],
  ['5,001 lines', 'a\n'.repeat(5001), 'tooManyLines'],
  ['1 MB', 'a'.repeat(2 ** 20), undefined],
  ['over 1 MB of Hangul', '쿵'.repeat(350_000), 'tooLarge'],
])('the limits, on %s', (_name, text, refusal) => expect(refusalOf(text)).toBe(refusal));

test('a long paste reports its progress, and can be cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    read('11월 3일 23:10 쿵\n'.repeat(5000), {}, { onProgress, signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(onProgress).toHaveBeenCalledTimes(1);
});
