import { readFileSync } from 'node:fs';
import { brief, read } from '../../support/notes';

const [, ...pastes] = readFileSync('test/fixtures/notes.txt', 'utf8').trim().split('\n\n');

/** Misread is whatever would be added with no tap, and is not what the writer meant. */
function verdictOf(meant, rows, isWaiting) {
  const silent = rows.filter(({ question, doubt }) => !question && !doubt);
  if (silent.some(({ timings }) => brief(timings[0]) !== meant)) return 'misread';
  if (rows.length === 0) return meant === 'none' ? 'noEvent' : 'notRead';
  return isWaiting || silent.length < rows.length ? 'asked' : 'read';
}

test('of 300 model-labelled lines in other styles, none is misread', async () => {
  const lines = { read: [], asked: [], notRead: [], noEvent: [], misread: [] };
  for (const paste of pastes) {
    const labelled = paste.split('\n').map((line) => line.split(' ⇒ '));
    const text = labelled.map(([written]) => written).join('\n');
    const unanswered = await read(text);
    const { notes } = await read(text, {
      answers: { order: 'monthFirst', unit: 'minutes', sent: 'atStart' },
    });
    for (const [index, [written, meant]] of labelled.entries()) {
      const isOwn = ({ line }) => line === index + 1;
      lines[verdictOf(meant, notes.filter(isOwn), !unanswered.notes.some(isOwn))].push(written);
    }
  }
  expect(lines.misread).toEqual([]);
  const { read: sure, asked, notRead, noEvent } = lines;
  expect([sure, asked, notRead, noEvent].map(({ length }) => length)).toEqual([154, 84, 25, 37]);
});
