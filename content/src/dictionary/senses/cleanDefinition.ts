import { containsHanzi, hasOnlyStandardHanzi } from '../characterSets';
import { removeParentheticals, splitGlosses } from './glosses';

/** A reference to another headword, `學習|学习[xue2 xi2]`. Captures `hanzi` and `pinyin`. */
export const REFERENCE_SOURCE = String.raw`(?:[\p{Script=Han}\w，·]+\|)?(?<hanzi>\w*\p{Script=Han}[\p{Script=Han}\w，·]*)(?: ?\[(?<pinyin>[^\]]*)\])?`;

const REFERENCE_PATTERN = new RegExp(REFERENCE_SOURCE, 'gu');

/** Most definitions are a few lower-case words that no rule below changes. */
const PLAIN_DEFINITION_PATTERN =
  /^(?!.*\b(sb|sth|etc|classifier|bound|written|radical)\b)[a-z]+((; |[ '-])[a-z]+)*$/;

/** Parentheticals about pronunciation, spelling or origin, and those that become fields. */
const EDITORIAL_NOTE_PATTERN =
  /CL:|\bpr\. |variant of|written|^\s*\((abbr\.|short for|see |cf\.? |from |loanword|orthographic|idiom\b|Note:)/;

/** Glosses about pronunciation or spelling, which state no meaning. */
const EDITORIAL_GLOSS_PATTERN =
  /\bpr\. |^(\(.*\) )?(CL:|(also|sometimes|often|commonly|usually|now) written|see also|also called \P{ASCII}|cf\.? |compare \P{ASCII}|opposite: |abbr\. to |Kangxi radical|radical (no\.?|number) )/u;

const TRAILING_NOTE_PATTERN = /,? (abbr\. (for|to|of)|also written|see also) \p{Script=Han}+$/u;

/** Trigrams, card suits, emoji and math italics, which the fonts lack. */
const PICTOGRAPH_PATTERN = / ?\(?[\u2600-\u27bf\u4dc0-\u4dff\u{1d400}-\u{1faff}]\ufe0f?\)?/gu;

/** In `wording (idiom); meaning`, the part before the label is usually the literal one. */
const LITERAL_FIRST_PATTERN = /^([^;]+) \(idiom[^)]*\); (?!refer|from|used)(.+)$/;

const EXPANSIONS: [RegExp, string][] = [
  [/^\(phonetic\)$/, '(used for its sound)'],
  [/^\((?!\w+ive|\w+fix|classifier|particle|interjection)([a-z]+)\)$/, 'kind of $1'],
  [/\bsb\b/g, 'someone'],
  [/\bsth\b/g, 'something'],
  [/\(lit\. (and|or) fig\.\)/g, '(literal $1 figurative)'],
  [/\(fig\.?\)|^fig\.(?= )/g, '(figurative)'],
  [/\bfig\./g, 'figuratively'],
  [/^lit\.(?= )/g, '(literally)'],
  [/\blit\./g, 'literally'],
  [/\bcoll\./g, 'informal'],
  [/\bTw\b/g, 'Taiwan'],
  [/\bHK\b/g, 'Hong Kong'],
  [/\bTCM\b/g, 'Chinese medicine'],
  [/\(onom\.\) (?=(for )?(the )?sound)(for )?/g, ''],
  [/\bonom\./g, 'sound'],
  [/\besp\./g, 'especially'],
  [/\busu\./g, 'usually'],
  [/\borig\./g, 'originally'],
  [/\bmath\./g, 'math'],
  [/\bderog\./g, 'derogatory'],
  [/\beuph\./g, 'euphemism'],
  [/\binterj\./g, 'interjection'],
  [/\badj\./g, 'adjective'],
  [/\barch\./g, 'archaic'],
  [/\bexpr\./g, 'expressing'],
  [/\babbr\. (for|of)\b/g, 'short for'],
  [/\babbr\./g, 'abbreviated'],
  [/\b[Cc]lassifier\b/g, 'measure word'],
  [/\bbound form\b/g, 'in compounds'],
  [/(?<![.]|etc)\.\.(?!\.)/g, ' ...'],
  [/\betc\b(?!\.)/g, 'etc.'],
];

function expandAbbreviations(gloss: string): string {
  return EXPANSIONS.reduce((text, [pattern, expansion]) => text.replace(pattern, expansion), gloss);
}

/** Rewrites a CC-CEDICT definition for display. Returns an empty string if it states no meaning. */
export function cleanDefinition(definition: string): string {
  if (PLAIN_DEFINITION_PATTERN.test(definition)) return definition;
  const hasHanzi = containsHanzi(definition);
  const isDisplayable = (text: string) => !hasHanzi || hasOnlyStandardHanzi(text);
  const simplifiedText = hasHanzi ? definition.replace(REFERENCE_PATTERN, '$<hanzi>') : definition;
  const text = removeParentheticals(
    simplifiedText.replace(PICTOGRAPH_PATTERN, '').replace(LITERAL_FIRST_PATTERN, '$2; $1'),
    (note) => EDITORIAL_NOTE_PATTERN.test(note) || !isDisplayable(note),
  );
  return splitGlosses(text)
    .filter((gloss) => !EDITORIAL_GLOSS_PATTERN.test(gloss) && isDisplayable(gloss))
    .map((gloss) => gloss.replace(/ ?\[[^\]]*\d[^\]]*\]/g, '').replace(TRAILING_NOTE_PATTERN, ''))
    .map((gloss) =>
      expandAbbreviations(gloss)
        .replace(/\s+/g, ' ')
        .replace(/^[,;: ]+|[,;: ]+$/g, ''),
    )
    .filter((gloss) => /[a-z\d]/i.test(gloss))
    .join('; ');
}
