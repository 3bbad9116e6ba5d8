import type { NoiseType } from '@/domain/event';
import { COUNTED, ENGLISH_NUMBER, NAMING } from '../scan/numbers';
import type { Scan } from '../scan/scan';
import { CLOCK, DATE, LENGTH, pattern } from '../scan/spans';

const TYPE_WORDS: Partial<Record<NoiseType, RegExp>> = {
  footsteps:
    /발 ?소리|발걸음|발망치|걷는|뛰[는어]|\b(?:foot ?steps?|stomp|stamping|walking|jumping)/i,
  impact: /충격|(?<!발)망치|떨어[뜨트지]|\b(?:impact|hammer|dropp)/i,
  furniture: /가구|의자|식탁|\b(?:furniture|chairs?)\b/i,
  voices: /말 ?소리|고함|고성|싸[우움]|떠[드들]|\b(?:voices?|shout|yell|scream|argu|talking)/i,
  music_tv:
    /음악|노래|피아노|티비|텔레비전|우퍼|\b(?:music|tv|television|piano|guitar|bass|radio)\b/i,
  appliance:
    /가전|청소기|세탁기|건조기|안마기|\b(?:appliance|vacuum|hoover|washing machine|dryer)/i,
  pet: /반려|강아지|짖|고양이|\b(?:pets?|dogs?|cats?|bark(?:s|ed|ing)?)\b/i,
};

/** A type only if the words name exactly one. */
export function typeOf(memo: string): NoiseType | null {
  const named = Object.entries(TYPE_WORDS).filter(([, words]) => words.test(memo));
  return named.length === 1 ? (named[0][0] as NoiseType) : null;
}

const SOUND = /[쿵쾅]|드르륵|우당탕|다다다|시끄|\b(?:bang|thud|thump|loud|noisy)/i;
const ATTACHMENT =
  /^(?:사진(?: \d+장)?|동영상|이모티콘|음성 ?메시지|photos?|video|emoticons?|삭제된 메시지입니다\.?|.{0,12} omitted>?)$|^(?:파일|file) ?:|^https?:/i;
const FILE_DATE =
  /^(?:최종 ?)?(?:작성|수정|출력|저장)|^(?:last )?(?:created|edited|modified|updated|exported|generated|printed|saved)\b/i;
const QUIET = /조용|안 ?들|외출|\b(?:quiet|silen|nothing|peaceful|not home)/i;
const STEP =
  /관리(?:실|소|사무소)|경비|인터폰|민원|신고|경찰|센터|[전통]화|쪽지|방문|사과|항의|찾아[가갔감와왔옴]|올라[가갔감]|\b(?:knocked on|apolog|visit|told|asked|call|phoned|rang|e-?mail|texted|wrote|spoke|complain|reported|police|council|landlord|office)/i;
const RECORDING = /녹[음화]|영상|\b(?:record|video|film|clip)/i;
const SLEEP =
  /잠(?![깐시])|잤|못 ?[자잠]|수면|뒤척|\b(?:sleep|slept|asleep|awake|was up|stayed|wait)/i;

const ENDED =
  /멈[춤췄]|그[침쳤]|끝(?:남|났|$)|종료|잠잠|조용해|\b(?:stopped|(?:stop|end|ended|finished)$)/i;
const ABSENT =
  /(?:소음|소리|쿵)[이가은는]? ?(?:없|안 ?[나남났들])|\bno (?:noise|music|[a-z]{3,12}ing)\b/i;
const ABOUT_NOISE =
  /소[리음]|윗집|위층|천장|진동|[뛴뜀]|깸|깼|^또(?![가-힣])|\b(?:nois|sound|upstairs|again|woke|slam|drill|drag|running|party)/i;

const namesSound = (text: string): boolean =>
  SOUND.test(text) || Object.values(TYPE_WORDS).some((words) => words.test(text));

export const namesNoise = (text: string): boolean => ABOUT_NOISE.test(text) || namesSound(text);

/** Only its first clause counts: "쿵쿵, 항의하니 멈춤" is still a noise. */
export const tellsOfEnd = (text: string): boolean => ENDED.test(text.split(/[,.\n]/, 1)[0]);

/** It tells of a noise's end, a quiet night, a step taken, a photo or the notes' own date. */
export const mayBeNoNoise = (memo: string): boolean =>
  ATTACHMENT.test(memo) ||
  tellsOfEnd(memo) ||
  ABSENT.test(memo) ||
  ([QUIET, STEP, FILE_DATE].some((words) => words.test(memo)) && !namesSound(memo));

/** It speaks of something besides the noise that a length may belong to. */
export const isAboutOther = (text: string): boolean =>
  [SLEEP, QUIET, STEP, RECORDING].some((words) => words.test(text));

export const LATE_IN_DAY = /밤|저녁|야간|심야|오후|night|evening|\bpm\b/i;

export const hasWords = (left: string): boolean => /[\d\p{L}]/u.test(left) || left.includes(LENGTH);

const YEAR = pattern`(?<!\d)20[12]\d(?!\d|${COUNTED})`;

export const yearIn = (left: string): number | undefined => Number(YEAR.exec(left)) || undefined;

const STRAY_NUMBER = pattern`\d(?<!\d\d|${NAMING}\d)\d*(?!\d|(?:\.\d+)?${COUNTED}|[a-f]\b)`;

/** A number that was not read, and is no flat number or count either. */
export const hasStrayNumber = (left: string): boolean => STRAY_NUMBER.test(left);

const ROW_NUMBER = pattern`^[\s|]*\d{1,4}(?:\s?\|\s?|[\s,;])(?=${DATE})`;
const SPOKEN_MINUTES = pattern`(?:\bhalf|(?:\b${ENGLISH_NUMBER}|${LENGTH}) (?:past|after|to|before)) $`;

/** What stands before the time may be a part of it or of the date, in a form that is not known. */
export function hasUnreadLead({ left }: Scan): boolean {
  const lead = left.slice(0, left.indexOf(CLOCK)).replace(ROW_NUMBER, '');
  return hasStrayNumber(lead) || SPOKEN_MINUTES.test(lead);
}
