import type { App } from '../support/app';
import type { Look } from './look';

const NOTES = {
  en: [
    'Tue 3 Nov 11:10pm footsteps above the bed, 20 min',
    '4 Nov 23:50-00:20 music',
    '5 Nov at 11 chair dragged across the floor',
    '6 Nov 10am called the office',
    '11/7 23:10 thud',
    'yesterday was awful',
  ],
  ko: [
    '11월 3일(화) 밤 11시 10분 안방 위 발소리 20분',
    '11월 4일 23:50~00:20 음악',
    '11월 5일 12시 의자 끄는 소리',
    '11월 6일 오전 10시 관리사무소에 전화',
    '11/7 23:10 쿵',
    '어제 너무 시끄러움',
  ],
};

export async function tourNotes(app: App, look: Look) {
  const { t, page } = app;
  const section = (name, count) => `${t(`notes.section.${name}.title`)} (${count})`;
  await page.clock.setSystemTime('2027-01-08T15:00:00+09:00');
  await app.begin();
  await app.tab('timeline');
  await app.tap(t('notes.title'));
  await look('paste');
  await app.field(t('notes.field')).fill(NOTES[t.lng].join('\n'));
  await look('pasted');
  await app.tap(t('notes.clear'));
  await look('clear');
  await app.tap(t('action.keepEditing'));
  await app.tap(t('notes.review'));
  await app.see(t('notes.question.halfDay'));
  await look('review');
  await app.tap(t('notes.add', { count: 2 }));
  await look('unanswered');
  await app.tap(t('notes.answerFirst'));
  await app.role('radio').first().click();
  await app.role('radio').last().click();
  await look('answered', section('asked', 1));
  await look('not-read', section('unread', 1));
  await app.text(t('notes.cause.relativeDate')).click();
  await look('rewrite');
  await app.tap(t('action.cancel'));
  await app.tap(t('notes.correctLine', { line: 1 }));
  await app.see(t('event.duration'));
  await look('correct');
}
