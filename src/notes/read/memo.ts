import type { Scan } from '../scan/scan';
import { DATE as CUT, overwrite, pattern, textAfter, textBefore, type Span } from '../scan/spans';

const LEADS_IN = String.raw`(?:\b(?:on|at|from|for|between|until|(?:and )?lasted(?: for)?|lasting) )?(?:\b(?:the|around|about|approx\.?|approximately|roughly) )?|(?<![가-힣])(?:약|대략|한) ?|[@~] ?`;
const LEADS_OUT =
  '(?: ?(?:경|쯤|께|즈음|무렵|정도|가량|간|동안|ish)){0,2}(?:에서|에|부터|까지)?(?![가-힣a-z])';

/** A cut, with the little words and brackets that only served what was cut out. */
const WITH_WORDS = new RegExp(pattern`(?:${LEADS_IN})${CUT}+(?:${LEADS_OUT})?`, 'gi');
const IN_BRACKETS = new RegExp(pattern`[([<【] ?${CUT}[\s,${CUT}]*[)\]>】]`, 'g');
const CUTS = new RegExp(pattern`${CUT}(?: ?${CUT})*`, 'g');
const SEPARATORS = /^[\s,;:|/.*=~→·-]+|(?<![\s,;:|/*=→·-])[\s,;:|/*=→·-]+$/g;

/** "1시간 넘게" and "just before 5am" say more than the event's own fields can. */
const QUALIFIER_AFTER =
  /^(?:씩|\?|에?[은는도을를이가](?![가-힣])| ?(?:좀 |조금 )?(?:넘|이상|이후|남짓|가까이|전후|사이)| onwards?\b)/i;
const QUALIFIER_BEFORE = /\b(?:over|under|least|than|of|nearly|almost|before|after|by) $/i;

const wholly = (match: string): string => CUT.repeat(match.length);

/** The text without those spans, except where a sentence would break without them. */
export function textWithout(text: string, spans: readonly Span[]): string {
  const plain = spans.filter(
    (span) =>
      !QUALIFIER_AFTER.test(textAfter(text, span)) &&
      !QUALIFIER_BEFORE.test(textBefore(text, span)),
  );
  return overwrite(text, plain, CUT)
    .replace(WITH_WORDS, wholly)
    .replace(IN_BRACKETS, wholly)
    .replace(IN_BRACKETS, wholly)
    .replace(CUTS, (cuts: string, start: number) => {
      const span = { start, end: start + cuts.length };
      const isInSentence =
        /[a-z가-힣] $/i.test(textBefore(text, span)) && /^ [a-z가-힣]/i.test(textAfter(text, span));
      return isInSentence ? text.slice(start, span.end) : CUT;
    })
    .split(CUT)
    .map((piece) => piece.replace(SEPARATORS, '').replace(/\s+/g, ' '))
    .filter(Boolean)
    .join(' ');
}

/** Where a line gives its date, unless it gives several and the memo must show them. */
export function dateSpans({ dates, weekdays }: Scan): Span[] {
  const firm = dates.filter(({ isLoose }) => !isLoose);
  return firm.length > 1 ? [] : [...firm, ...weekdays.filter(({ isBesideDate }) => isBesideDate)];
}
