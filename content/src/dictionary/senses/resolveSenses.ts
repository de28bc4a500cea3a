import {
  type Cedict,
  type CedictRecord,
  convertCedictPinyin,
  findRecords,
  isProperName,
} from '../cedict/loadCedict';
import { containsHanzi } from '../characterSets';
import { cleanDefinition, REFERENCE_SOURCE } from './cleanDefinition';
import { shortenGloss } from './firstSense';
import { removeParentheticals, splitGlosses } from './glosses';

/** In display order. */
const SENSE_KINDS = [
  'everyday',
  'compound',
  'variant',
  'regional',
  'slang',
  'name',
  'literary',
  'surname',
] as const;

export type SenseKind = (typeof SENSE_KINDS)[number];

export interface Sense {
  text: string;
  kind: SenseKind;
  /** True for a sense that precedes the other everyday ones, whatever CC-CEDICT's order. */
  isPreferred: boolean;
  isBoundForm: boolean;
  isIdiom: boolean;
  isProperName: boolean;
  /** True for a sense of the character from which an erhua word is formed: 带 for 带儿. */
  isFromErhuaBase: boolean;
}

const LABEL_PATTERNS: [SenseKind, RegExp][] = [
  ['slang', /\([^)]*\b(slang|vulgar|offensive|taboo)\b|\b(fuck|shit|cunt|bitch|slut|whore)/i],
  ['surname', /^(\(?Japanese |two-character )?surname\b|\(Japanese surname\)/],
  [
    'literary',
    /\((literary|old|archaic|arch\.|classical|obsolete|ancient|historical|in former times)[,)]|Classical Chinese/,
  ],
  ['regional', /\((Tw|HK|Cantonese|[\w ]*dialect)[,)]/],
];

/** These characters occur mainly as surnames, so that sense stays first. */
const SURNAME_CHARACTERS =
  '刘赵吴郑冯邓蒋沈韩吕卢姚潘袁廖邹郭陈徐曹彭董蔡魏薛阎崔谭邵郝邱龚贾孟宋萧汪邢岳俞倪翟詹聂尹樊蒯佟阮邝邬闵褚';

/** A character with the radical 口 that can imitate a sound is mainly used for that. */
const MOUTH_RADICAL_PATTERN = /^[\u53e3-\u56d6]$/;

const POINTER_PATTERN = new RegExp(
  String.raw`^(?<label>(?:\([^()]*\) )*)(?<relation>[\w ]*(?:variant|equivalent|form|contraction) (?:of|to)|see|same as|used in|(?:abbr\.|short) (?:for|of)) ${REFERENCE_SOURCE}(?<remainder>.*)$`,
  'u',
);

/** A township or district that shares its name with an ordinary word (成功) is omitted. */
const MINOR_PLACE_PATTERN =
  /^[A-Z][^,]*(, an?)? ([Cc]ounty|[Dd]istrict|[Tt]own(ship)?|[Cc]ity in)\b/;

const MAX_POINTER_DEPTH = 3;

function createSenses(record: CedictRecord, definition: string): Sense[] {
  const text = cleanDefinition(definition);
  if (text === '') return [];
  const isName = isProperName(record.pinyin);
  const [firstGloss = ''] = splitGlosses(definition);
  const labelKind = LABEL_PATTERNS.find(([, pattern]) => pattern.test(firstGloss))?.[0];
  const isUsualSurname = labelKind === 'surname' && SURNAME_CHARACTERS.includes(record.simplified);
  return [
    {
      text,
      kind: isUsualSurname ? 'everyday' : (labelKind ?? (isName ? 'name' : 'everyday')),
      isPreferred:
        isUsualSurname ||
        (definition.startsWith('(onom.)') && MOUTH_RADICAL_PATTERN.test(record.simplified)),
      isBoundForm: definition.includes('(bound form'),
      isIdiom: record.english.some((english) => /\b(idiom|proverb)\b[,)]/.test(english)),
      isProperName: isName,
      isFromErhuaBase: false,
    },
  ];
}

function parsePointer(definition: string): Record<string, string | undefined> | undefined {
  if (!containsHanzi(definition)) return undefined;
  return POINTER_PATTERN.exec(definition.replace(/^\(?bound form (having .*, )?(?=used in)/, ''))
    ?.groups;
}

/** Replaces a pointer such as "variant of X" with the senses of X. */
function resolveDefinition(
  cedict: Cedict,
  record: CedictRecord,
  definition: string,
  depth: number,
): { senses: Sense[]; isFallback: boolean } {
  const pointer = parsePointer(definition);
  if (!pointer) return { senses: createSenses(record, definition), isFallback: false };

  const { label = '', relation = '', hanzi = '', pinyin, remainder = '' } = pointer;
  const inlineMeaning = /^[,;:]? (?!and |or |etc|\(|\p{Script=Han})(.+)/u.exec(remainder)?.[1];
  const targetRecords = pinyin
    ? findRecords(cedict, hanzi, convertCedictPinyin(pinyin))
    : (cedict.get(hanzi) ?? []);
  const canFollow = hanzi !== record.simplified && depth < MAX_POINTER_DEPTH;
  const targetSenses = inlineMeaning
    ? createSenses(record, label + inlineMeaning)
    : resolveSenses(cedict, canFollow ? targetRecords : [], depth + 1);
  const [targetSense] = targetSenses;
  if (!targetSense) return { senses: [], isFallback: true };

  const isPartOfTarget = record.simplified.length === 1 && hanzi.includes(record.simplified);
  if (isPartOfTarget && /^(see|used in)$/.test(relation)) {
    const [gloss = ''] = splitGlosses(removeParentheticals(targetSense.text));
    if (gloss === '') return { senses: targetSenses, isFallback: true };
    const senses = createSenses(record, `${shortenGloss(gloss, 30)} (in ${hanzi})`);
    const kind = targetSense.kind === 'everyday' ? 'compound' : targetSense.kind;
    return {
      senses: senses.map((sense) => ({ ...sense, kind, isBoundForm: true })),
      isFallback: targetSense.isProperName,
    };
  }
  if (/erhua|abbr|short|contract|equivalent/.test(relation)) {
    const isFromErhuaBase = relation.includes('erhua') && hanzi.length === 1;
    return {
      senses: targetSenses.map((sense) => ({ ...sense, isFromErhuaBase })),
      isFallback: false,
    };
  }
  return {
    senses: targetSenses
      .filter((sense) => sense.kind !== 'surname')
      .map((sense) => (sense.kind === 'everyday' ? { ...sense, kind: 'variant' } : sense)),
    isFallback: !inlineMeaning,
  };
}

function isNameSense({ kind }: Sense): boolean {
  return kind === 'name' || kind === 'surname';
}

/** Returns the senses of the records of one headword and reading, in display order. */
export function resolveSenses(
  cedict: Cedict,
  records: readonly CedictRecord[],
  depth = 0,
): Sense[] {
  const results = records.flatMap((record) =>
    record.english.map((definition) => resolveDefinition(cedict, record, definition, depth)),
  );
  // The senses of another spelling are included only when the headword has none of its own.
  const hasOwnSense = results.some(
    ({ senses, isFallback }) => !isFallback && !senses.every(isNameSense),
  );
  return results
    .filter(({ isFallback }) => !(isFallback && hasOwnSense))
    .flatMap(({ senses }) => senses)
    .filter((sense) => !(hasOwnSense && sense.isProperName && MINOR_PLACE_PATTERN.test(sense.text)))
    .sort((first, second) => getSenseRank(first) - getSenseRank(second));
}

function getSenseRank(sense: Sense): number {
  return sense.isPreferred ? -1 : SENSE_KINDS.indexOf(sense.kind);
}
