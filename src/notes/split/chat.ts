import type { Fields } from './entry';

const CLOCK = String.raw`(?:(?:오전|오후|[ap]m) ?)?\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]m)?`;
const DATE = String.raw`(?:\d{4} ?년 ?\d{1,2} ?월 ?\d{1,2} ?일|\d{4}\. ?\d{1,2}\. ?\d{1,2}\.|[a-z]{3,9} \d{1,2}, \d{4}|\d{1,2} [a-z]{3,9} \d{4})`;
const STAMP = `${DATE}(?:,| at)? ?${CLOCK}`;
const SENDER = String.raw`[^:]{1,40}?(?: :|:(?!\d)) ?`;

/** KakaoTalk on Android and iOS, then WhatsApp on iOS. */
const DATED_MESSAGES = [
  new RegExp(`^(${STAMP}) ?, ?${SENDER}(.*)$`, 'i'),
  new RegExp(String.raw`^\[([\d./-]{6,10},? ${CLOCK})\] ${SENDER}(.*)$`, 'i'),
];
/** KakaoTalk on Windows gives the date once, between dashes. */
const DAY_LINE = /^-{5,} ?([^-].*\d.*?) ?-{5,}$/;
const TIMED_MESSAGE = new RegExp(
  String.raw`^\[(?![\d./ -]+\]|[^\]]*\d일).{1,40}?\] ?\[(${CLOCK})\] ?(.*)$`,
  'i',
);

const BARE_STAMP = new RegExp(`^${STAMP}$`, 'i');
const WRITTEN_BY_APP =
  /^(?:저장한 ?날짜|date saved|talk_.*\.txt)|카카오톡 대화$|^kakaotalk chats|님(?:이 들어왔|이 나갔|을 초대했)습니다\.$/i;

/** `day` is the date of the last day line. */
export function messageOf(plain: string, day: string = ''): Fields | undefined {
  for (const pattern of DATED_MESSAGES) {
    const dated = pattern.exec(plain);
    if (dated) return { stamp: dated[1], body: dated[2] };
  }
  const timed = TIMED_MESSAGE.exec(plain);
  return timed ? { stamp: `${day} ${timed[1]}`.trim(), body: timed[2] } : undefined;
}

export const chatDayOf = (plain: string): string | undefined =>
  plain.length < 100 ? DAY_LINE.exec(plain)?.[1] : undefined;

/** Android begins each day with the first message's stamp on a line of its own. */
export const isBareStamp = (plain: string): boolean => BARE_STAMP.test(plain);

/** An export's own lines hold dates and times too, but never a noise's. */
export const isWrittenByApp = (plain: string): boolean => WRITTEN_BY_APP.test(plain);
