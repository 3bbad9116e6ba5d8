import { outline, read } from '../../support/notes';

const reads = (cases, request = { answers: { order: 'monthFirst' } }) =>
  test.each(cases.map(([text, ...results]) => [text, results]))('%j', async (text, results) =>
    expect(outline(await read(text, request))).toEqual(results),
  );
const detailsOf = async (text) => (await read(text)).notes.map(({ details }) => details);

describe('dates', () => {
  reads([
    ['2026-11-03 23:10 발소리 20분', '11-03 23:10 20m'],
    ['2026. 11. 3.(화) 오후 11:10~11:40 쿵쿵', '11-03 23:10 30m'],
    ['11월 3일 밤 11시 반 의자 끄는 소리', '11-03 23:30'],
    ['1월 7일 23:10\n1월 9일 23:10', '2027-01-07 23:10', '01-09 23:10'],
    ['3 Nov 2026 11:50pm-12:20am music', '11-03 23:50 30m'],
    ['26.11.03 23:10', '11-03 23:10'],
    ['2026.11.03 PM 11:10', '11-03 23:10'],
    ['25년 11월 3일 23:10', '2025-11-03 23:10'],
    ['2026-11-03T14:10:00Z thud', '11-03 23:10'],
    ['11월 3일(수) 23:10', 'weekday? 11-03 23:10 | 11-04 23:10'],
    ['Mon 3 Nov 23:10', 'weekday? 11-03 23:10 | 11-02 23:10 | 2025-11-03 23:10'],
    ['11월 4일 어젯밤 11시', 'date? 11-04 23:00 | 11-03 23:00'],
    [
      '2025-11-03 23:10\n11월 4일 23:10',
      '2025-11-03 23:10',
      'date? 11-04 23:10 | 2025-11-04 23:10',
    ],
    ['어제 너무 시끄러움', 'not read: relativeDate'],
    ['2026-02-30 10:00', 'not read: badDate'],
    ['23:10 쿵', 'not read: noDate'],
  ]);
});

describe('headings', () => {
  reads([
    ['11월 3일\n- 새벽 2시 쿵\n- 밤 12시 10분 또', '11-03 02:00', '11-04 00:10'],
    ['11월 3일\n23:10\n01:30', '11-03 23:10', 'date? 11-03 01:30 | 11-04 01:30'],
    ['11월 3일\n23:10\n11:30', '11-03 23:10', 'halfDay? 11-03 11:30 | 11-03 23:30 | 11-04 11:30'],
    ['Night of 3 Nov\n1:30am', 'date? 11-03 01:30 | 11-04 01:30'],
    ['2025년 11월\n3일 23:10\n4일 밤 10시', '2025-11-03 23:10', '2025-11-04 22:00'],
    ['11월 20일 23:10\n8일 23:10', '11-20 23:10', 'date? 11-08 23:10 | 12-08 23:10'],
    ['11월 3일 밤\n11월 4일 23:10', 'not read: noTime', '11-04 23:10'],
    ['11월 3일 22:00\n다음날\n23:10', '11-03 22:00', 'not read: relativeDate', 'not read: noDate'],
    ['11월 3일 22:00\n11월 31일\n23:10', '11-03 22:00', 'not read: badDate', 'not read: noDate'],
    [
      '12월 7일 22:00\nChristmas Eve 23:00\n23:30',
      '12-07 22:00',
      '(unsureDate) 12-07 23:00',
      '(unsureDate) 12-07 23:30',
    ],
    [
      '2025년 윗집 정리\n11월 3일 23:10',
      'not read: noDateOrTime',
      'date? 11-03 23:10 | 2025-11-03 23:10',
    ],
    ['11월 3일\n1104 23:10', 'not read: unclear'],
  ]);
});

describe('times', () => {
  reads([
    ['11월 3일 23시 10분', '11-03 23:10'],
    ['11월 3일 23:10경', '11-03 23:10'],
    ['11월 3일 자정', '11-04 00:00'],
    ['11월 3일 오전 12시 5분', '11-03 00:05'],
    ['11월 3일 밤 11시 10분 전', '11-03 22:50'],
    ['11월 3일 밤 11시 반복되는 소리', '11-03 23:00'],
    ['11월 3일 밤 열한시 삼십분', '11-03 23:30'],
    ['11월 3일 1103호 23:10 쿵 3회', '11-03 23:10'],
    ['3 Nov half past 11 at night', '11-03 23:30'],
    ['2026-11-03 10:15', '11-03 10:15'],
    ['11월 3일 10:15\n11월 4일 22:15', '11-03 10:15', '11-04 22:15'],
    ['11월 3일 10:15', 'halfDay? 11-03 10:15 | 11-03 22:15'],
    ['11월 3일 11시 쿵쿵', 'halfDay? 11-03 11:00 | 11-03 23:00'],
    ['11월 3일 밤 1시', 'date? 11-04 01:00 | 11-03 01:00'],
    [
      '11월 3일 23:10 쿵, 23:40 또',
      'length? 11-03 23:10 | 11-03 23:10 30m',
      '(secondTime) 11-03 23:40',
    ],
    ['11월 4일 오전 10시 관리사무소에 전화', '(notNoise) 11-04 10:00'],
    ['11월 3일 25:10', 'not read: badTime'],
    ['11월 3일 23:40까지 쿵', 'not read: onlyEnd'],
    ['3 Nov ten to 11pm', 'not read: unclear'],
    ['11월 3일 하루 종일', 'not read: noTime'],
  ]);
});

describe('lengths', () => {
  reads([
    ['11월 3일 23:10 약 20분간', '11-03 23:10 20m'],
    ['11월 3일 23:10 1시간 반', '11-03 23:10 90m'],
    ['11월 3일 23:10 1분 30초', '11-03 23:10 90s'],
    ['11월 3일 밤 11시 20분간', '11-03 23:00 20m'],
    ['11월 3일 23:10 5분 간격으로', '11-03 23:10'],
    ['11월 3일 밤 11시부터 새벽 1시까지', '11-03 23:00 120m'],
    ['11월 3일 밤 11~12시', '11-03 23:00 60m'],
    ['11월 3일 23:10~40', '11-03 23:10 30m'],
    ['11월 3일 23:40까지 20분', '11-03 23:20 20m'],
    ['2026-11-03 23:50 ~ 2026-11-04 00:20', '11-03 23:50 30m'],
    ['2026-11-03 23:10-05:00', '11-03 23:10 350m'],
    ['Nov 3 11-11:30pm', '11-03 23:00 30m'],
    ['Nov 3 11.30pm for an hour and a half', '11-03 23:30 90m'],
    ['11월 3일 밤 11시 20분 정도', 'start? 11-03 23:20 | 11-03 23:00 20m'],
    ['11월 3일 23:10 20~30분', 'length? 11-03 23:10 20m | 11-03 23:10 30m'],
    ['11월 3일 23:40~23:10', 'length? 11-03 23:40 1410m | 11-03 23:40'],
    ['Nov 3 11pm bang, awake for 2 hours', 'length? 11-03 23:00 120m | 11-03 23:00'],
    ['2026-11-03 23:50 ~ 2026-11-06 00:20', 'not read: unclear'],
  ]);

  test('a range over a change of the clocks lasts as long as it really did', async () => {
    setTimeZone('Europe/Berlin');
    expect(outline(await read('2026-10-25 01:00-04:00'))).toEqual(['10-25 01:00 240m']);
  });
});

describe('the rules for a manual event', () => {
  reads([
    ['1월 8일 23:10', 'not read: future'],
    ['1월 8일 14:50 30분', 'not read: futureEnd'],
    ['2024-12-31 23:10', 'not read: tooEarly'],
    ['11월 3일 23:10 25시간', 'not read: durationRange'],
    ['1월 8일 11시', 'halfDay? 2027-01-08 11:00'],
  ]);

  test.each([
    [500, '11-03 23:10'],
    [501, 'not read: tooLong'],
    [300_000, 'not read: tooLong'],
  ])('a memo of %d characters', async (length, result) =>
    expect(outline(await read(`11월 3일 23:10 ${'쿵'.repeat(length)}`))).toEqual([result]),
  );
});

describe('tables', () => {
  reads([
    [
      '층간소음\n날짜\t시간\t지속시간(분)\n2026-11-03\t23:10\t20\n\t\t\n\t23:50\t',
      '11-03 23:10 20m',
      '11-03 23:50',
    ],
    ['My log\nDate,Start,End\n"Nov 3, 2026",11:50 PM,12:20 AM', '11-03 23:50 30m'],
    ['Date;Time;Minutes\n13.11.2026;23:10;2,5', '11-13 23:10 150s'],
    ['| Date | Time | Length |\n|---|---|---|\n| 3 Nov | 23:10 | 0:20:00 |', '11-03 23:10 20m'],
    ['연도,월,일,시각\n2025,11,3,23:10', '2025-11-03 23:10'],
    ['날짜,시작,시간\n2026-11-03,23:10,20분', '11-03 23:10 20m'],
    ['Date,Time,Notes\n3 Nov,23:10,as on 1 Nov at 22:00', '11-03 23:10'],
    ['Date,Time,Notes\n3 Nov,23:10,"never closed\n4 Nov,23:20,thud', '11-03 23:10', '11-04 23:20'],
    [
      '날짜: 11월 3일\n시간: 23:10\n지속시간: 20분\n날짜: 11월 4일\n시간: 22:00',
      '11-03 23:10 20m',
      '11-04 22:00',
    ],
    ['Date,Time,Length\n3 Nov,23:10,1:30', 'length? 11-03 23:10 90m | 11-03 23:10 90s'],
    ['Date,Time\n2026-11-03,11:10', 'halfDay? 11-03 11:10 | 11-03 23:10'],
    ['Date;Time;Seconds\n3 Nov;23:10;1.500', 'length? 11-03 23:10 25m | 11-03 23:10 2s'],
    ['Date;Time;Seconds\n3 Nov;23:10;1,500', '11-03 23:10 25m'],
    ['Date,Time,Minutes\n3 Nov,23:10,all night', '(unsureLength) 11-03 23:10'],
    ['Date,Time,Minutes\n3 Nov,23:10,-5', 'not read: badLength'],
    ['Date,Start,End\n3 Nov,,23:40', 'not read: onlyEnd'],
  ]);

  test('a quoted cell is one memo, and no other column is lost', async () =>
    expect(
      await detailsOf('Date,Time,Length,dB,Notes\n3 Nov,23:10,3회,55,"쿵쿵, ""또""\n둘째 줄"'),
    ).toEqual([{ type: null, memo: '3회 · dB: 55 · 쿵쿵, "또"\n둘째 줄' }]));
});

describe('chats', () => {
  test.each([
    '이름 님과 카카오톡 대화\n저장한 날짜 : 2026년 12월 1일 오후 3:00\n\n2026년 11월 3일 오후 11:10\n2026년 11월 3일 오후 11:10, 이름 : 쿵쿵\n또',
    'Talk_2026.12.1 15:00-1.txt\n저장한 날짜 : 2026. 12. 1. 오후 3:00\n2026년 11월 3일 화요일\n2026. 11. 3. 오후 11:10, 이름 : 쿵쿵\n또',
    '저장한 날짜 : 2026-12-01 15:00:00\n--------------- 2026년 11월 3일 화요일 ---------------\n[이름] [오후 11:10] 쿵쿵\n또',
  ])('%j is one event, without the sender', async (text) => {
    expect(outline(await read(text))).toEqual(['11-03 23:10']);
    expect(await detailsOf(text)).toEqual([{ type: null, memo: '쿵쿵\n또' }]);
  });

  const sent = '2026. 11. 4. 오전 9:00, 이름 : ';
  reads([
    ['Date,User,Message\n2026-11-03 23:10:05,"이름","쿵"', '11-03 23:10:05'],
    [`${sent}11월 1일 밤 10시 쿵`, '11-01 22:00'],
    [`${sent}11월 1일\n- 22:00 쿵\n- 23:00 또`, '11-01 22:00', '11-01 23:00'],
    [`${sent}윗집에 손님이 들어왔습니다.`, '11-04 09:00'],
    [`${sent}어젯밤 11시에 쿵`, 'start? 11-03 23:00 | 11-04 09:00'],
    [`${sent}10분 전 쿵`, 'start? 11-04 08:50 | 11-04 09:00'],
    [`${sent}30분째 쿵`, 'start? 11-04 08:30 30m | 11-04 09:00 30m'],
    [`${sent}새벽에 시끄러웠음`, '(otherTime) 11-04 09:00'],
    [`${sent}사진`, '(notNoise) 11-04 09:00'],
  ]);
});

describe('questions for the whole paste', () => {
  reads(
    [
      ['11/3 23:10\n11/4\n22:00\n11/11 23:10', '3 waiting for order', '11-11 23:10'],
      ['11/3 23:10\n11/13 23:10', '11-03 23:10', '11-13 23:10'],
      ['11/3 23:10\n13/3 23:10', '03-11 23:10', '03-13 23:10'],
      ['11/3 23:10\n13/3 23:10\n3/14 23:10', '1 waiting for order', '03-13 23:10', '03-14 23:10'],
      ['11/3 23:10\n24/7 noise', '1 waiting for order', 'not read: noTime'],
      ['Date,Time,Duration\n3 Nov,23:10,20', '1 waiting for unit'],
      ['2026-11-03,23:10,20,쿵', '1 waiting for unit'],
      ['2026. 11. 3. 오후 11:10, 이름 : 쿵 20분', '1 waiting for sent'],
    ],
    {},
  );

  test.each([
    ['11/3 23:10', { order: 'dayFirst' }, '03-11 23:10'],
    ['2026-11-03,23:10,20,쿵', { unit: 'seconds' }, '11-03 23:10 20s'],
    ['2026-11-03,23:10,20,쿵', { unit: 'none' }, '11-03 23:10'],
    ['2026. 11. 3. 오후 11:10, 이름 : 쿵 20분', { sent: 'atStart' }, '11-03 23:10 20m'],
    ['2026. 11. 3. 오후 11:10, 이름 : 쿵 20분', { sent: 'atEnd' }, '11-03 22:50 20m'],
  ])('%j with %j', async (text, answers, result) =>
    expect(outline(await read(text, { answers }))).toEqual([result]),
  );
});

test.each([
  ['2026-11-03 23:10 발소리 20분', 'footsteps', '발소리'],
  ['3 Nov 2026 11:50pm-12:20am music', 'music_tv', 'music'],
  ['- 11월 3일(화) 23:10경 약 20분간 1103호 쿵 3회 ㅠㅠ', null, '1103호 쿵 3회 ㅠㅠ'],
  ['On Tue 3 Nov at about 11pm: dog and TV (20 min)', null, 'dog and TV'],
  ['11월 3일 23:10', null, null],
])('the type and memo of %j', async (text, type, memo) =>
  expect(await detailsOf(text)).toEqual([{ type, memo }]),
);
