/** A neighboring word in the same clause. Both fields are empty at a clause boundary. */
export interface Neighbor {
  hanzi: string;
  pos: string;
}

export interface WordContext {
  previous: Neighbor;
  next: Neighbor;
  /** The characters of the sentence before the word. */
  precedingText: string;
  /** The translation, in lower case. */
  english: string;
}

type Condition = (context: WordContext) => boolean;

const matchPrevious =
  (pattern: RegExp): Condition =>
  (context) =>
    pattern.test(context.previous.hanzi);
const matchNext =
  (pattern: RegExp): Condition =>
  (context) =>
    pattern.test(context.next.hanzi);
const matchPreviousPos =
  (pattern: RegExp): Condition =>
  (context) =>
    pattern.test(context.previous.pos);
const matchNextPos =
  (pattern: RegExp): Condition =>
  (context) =>
    pattern.test(context.next.pos);
const matchEnglish =
  (pattern: RegExp): Condition =>
  (context) =>
    pattern.test(context.english);
const matchAll =
  (...conditions: Condition[]): Condition =>
  (context) =>
    conditions.every((condition) => condition(context));
const matchAny =
  (...conditions: Condition[]): Condition =>
  (context) =>
    conditions.some((condition) => condition(context));
const matchNone =
  (...conditions: Condition[]): Condition =>
  (context) =>
    !matchAny(...conditions)(context);

const isClauseStart = matchPrevious(/^$/);
const isClauseEnd = matchNext(/^$/);
const isFinalParticle = matchAll(isClauseEnd, matchNone(isClauseStart));
const isIsolated = matchAll(isClauseStart, isClauseEnd);
const followsQuantifier = matchPrevious(/[一二两三四五六七八九十百千几这那哪每各某]$/);
const followsMainVerb = matchAll(
  matchPreviousPos(/^verb/),
  matchNone(
    matchPrevious(/^[不没]?(是|有|没|要|想|会|能|该|请|可以|应该|可能|必须|需要|打算|希望|觉得)$/),
  ),
);
const precedesPredicate = matchNextPos(/^(verb|preposition|adverb)/);
const expressesObligation = matchEnglish(
  /\b(must|should|needs?|gotta|(have|has|had|got|ought) to|(had|\w+'d) better)\b/,
);
const expressesExperience = matchEnglish(
  /\b(n?ever|have|has|had|before|once|already|did)(n't)?\b|'ve\b/,
);
const expressesReturning = matchEnglish(
  /\b(return|repa[iy]|owe)|\b(pa[iy]|g[ai]ve|bring).* back\b/,
);
const expressesGrowing = matchEnglish(/\b(gr[eo]w|plant)/);
/** 为 is wéi, "as", in 以…为, 称…为, 被选为 and the like. */
const followsNamingVerb: Condition = ({ precedingText }) =>
  /(?<![可所])以(?![前后])|[称选视被]|命名|任命|[加分变改转换定评名极更最较甚尤颇]$/.test(
    precedingText,
  );

/**
 * The conditions for each reading of the words that have several usual readings. The translation is
 * evidence too: 长 is cháng when the English says "long".
 */
const READING_CONDITIONS: Record<string, Record<string, Condition>> = {
  了: { le5: matchNone(isClauseStart, matchPrevious(/^[不得]$/)) },
  得: {
    dei3: matchAll(
      expressesObligation,
      matchPreviousPos(/^(pronoun|adverb|name)/),
      precedesPredicate,
    ),
    de5: matchAll(
      matchAny(followsMainVerb, matchPreviousPos(/^adjective/)),
      matchNone(isClauseEnd, matchNext(/^[了过]/)),
    ),
    de2: matchAll(matchPreviousPos(/^(pronoun|name)/), matchNext(/^了$/)),
  },
  地: {
    de5: matchAll(
      matchPrevious(/../),
      matchPreviousPos(/adjective|adverb|idiom/),
      precedesPredicate,
    ),
    di4: matchPrevious(/^[块片]$/),
  },
  还: {
    hai2: matchNone(expressesReturning, isClauseEnd, matchNext(/^[了钱债清]/)),
    huan2: matchAll(expressesReturning, matchNext(/^([了钱债给你我他她书]|$)/)),
  },
  长: {
    chang2: matchAll(matchEnglish(/\b(long|length)/), matchNone(matchNext(/^[得着]$/))),
    zhang3: matchAny(expressesGrowing, matchNext(/^[得着]$/)),
  },
  行: {
    xing2: matchAny(matchPrevious(/^[就也都还才能]$/), matchNext(/^吗$/)),
    hang2: matchAll(followsQuantifier, matchEnglish(/\b(lines?|rows?)\b/)),
  },
  只: {
    zhi1: matchAll(followsQuantifier, matchNone(precedesPredicate)),
    zhi3: matchAll(precedesPredicate, matchNone(followsQuantifier, matchPrevious(/^[是有]$/))),
  },
  为: {
    wei4: matchAll(
      matchAny(matchNextPos(/^pronoun/), matchEnglish(/\bfor\b/)),
      matchNone(followsNamingVerb, isClauseEnd),
    ),
    wei2: matchAll(followsNamingVerb, matchNone(matchNextPos(/^pronoun/), matchEnglish(/\bfor\b/))),
  },
  着: {
    zhe5: matchAll(
      matchPreviousPos(/\b(verb|adjective|preposition)/),
      matchNone(matchPrevious(/[睡找点猜够得见]$/), matchNext(/^[火凉迷了]$/)),
    ),
  },
  种: {
    zhong3: followsQuantifier,
    zhong4: matchAll(expressesGrowing, matchNone(followsQuantifier)),
  },
  过: {
    guo5: matchAll(
      followsMainVerb,
      expressesExperience,
      matchNone(matchEnglish(/\b(across|through|past|over|passed)\b/)),
    ),
    guo4: matchAll(
      matchNone(followsMainVerb),
      matchNext(/^(得|着|了|马路|河|桥|生日|周末|圣诞节)$/),
    ),
  },
  都: { dou1: matchNone(isClauseEnd, matchEnglish(/\bcapital/)) },
  好: { hao3: matchNone(matchEnglish(/\bfond\b/)) },
  中: {
    zhong1: matchNone(
      matchEnglish(/\b(hit|struck|won|win|lottery|guess|chose)/),
      matchNext(/^[了过]$/),
    ),
  },
  当: {
    dang1: matchAny(
      matchAll(isClauseStart, matchEnglish(/\b(when|while)\b/)),
      matchEnglish(/\b(bec[ao]me|to be an?)\b/),
    ),
  },
  发: { fa1: matchNone(matchEnglish(/hair|blond/)) },
  分: { fen1: matchNone(isClauseStart) },
  少: { shao3: matchNone(matchEnglish(/\byoung/)) },
  难: { nan2: matchNone(matchEnglish(/\b(disaster|crash|need)/)) },
  干: {
    gan4: matchAll(
      matchEnglish(/\b(do|did|done|doing|work\w*|job)\b/),
      matchNone(matchEnglish(/\bdr[iy]/)),
    ),
    gan1: matchEnglish(/\bdr(y|ied)\b/),
  },
  重: { zhong4: matchEnglish(/\b(heav|weigh|serious)/) },
  教: { jiao1: matchEnglish(/\b(teach|taught|show)/) },
  假: { jia3: matchEnglish(/\b(fake|false)/), jia4: matchEnglish(/\b(off|vacation|holiday)\b/) },
  累: { lei4: matchEnglish(/\b(tir(ed|ing)|exhaust)/) },
  差: { cha4: matchEnglish(/\b(poor|bad|wors[et]|terrible)/) },
  脏: { zang1: matchEnglish(/\bdirt/) },
  数: { shu3: matchEnglish(/\bcount(s|ed|ing)?\b/), shu4: matchEnglish(/\b(number|several)/) },
  待: { dai1: matchEnglish(/\bstay/) },
  弹: { tan2: matchEnglish(/\bplay/) },
  切: { qie1: matchEnglish(/\b(cut|slic|chop)/) },
  空: { kong1: matchEnglish(/\bempty/), kong4: matchEnglish(/\b(free|time)\b/) },
  倒: {
    dao4: matchEnglish(/\b(pour|cup|glass of|garbage|trash)/),
    dao3: matchEnglish(/\b(fell|fall|collaps)/),
  },
  转: {
    zhuan3: matchEnglish(/\b(left|right|transfer)/),
    zhuan4: matchEnglish(/\b(spin|revolv|rotat)/),
  },
  背: {
    bei4: matchEnglish(/\b(memoriz|by heart|back (hurt|ache|pain))/),
    bei1: matchEnglish(/\bcarr[iy]/),
  },
  系: { ji4: matchEnglish(/\b(tie|fasten)/), xi4: matchEnglish(/\bdepartment/) },
  量: {
    liang2: matchEnglish(/\b(measur|temperature)/),
    liang4: matchEnglish(/\b(amount|quantity)/),
  },
  觉: { jiao4: matchEnglish(/\b(sleep|slept|nap)/) },
  薄: { bao2: matchEnglish(/\bthin\b/) },
  血: { xue4: matchEnglish(/\bbl(ood|eed)/) },
  喂: { wei4: matchEnglish(/\bfe+d/) },
  // On its own, 儿 is the erhua suffix of an unlisted word, so no reading applies.
  儿: {},
  吧: { ba5: isFinalParticle },
  啊: { a5: isFinalParticle, a1: isIsolated },
  呀: { ya5: isFinalParticle },
  地方: { di4fang5: matchNone(matchEnglish(/\b(local|regional)/)) },
  多少: { duo1shao5: matchEnglish(/\b(how|what)\b/) },
  起来: {
    qi5lai5: followsMainVerb,
    qi3lai5: matchAll(
      matchEnglish(/\bg[eo]t\w* up\b/),
      matchNone(followsMainVerb, matchPrevious(/^[站了]$/)),
    ),
  },
  出来: {
    chu5lai5: followsMainVerb,
    chu1lai2: matchAll(matchEnglish(/\bc[ao]m\w+ out\b/), matchNone(followsMainVerb)),
  },
  过去: { guo4qu4: matchNone(followsMainVerb, matchPrevious(/^了$/)) },
};

export function hasReadingRules(hanzi: string): boolean {
  return hanzi in READING_CONDITIONS;
}

/** Returns the reading of `hanzi` in `context`, or undefined unless exactly one rule applies. */
export function resolvePolyphone(hanzi: string, context: WordContext): string | undefined {
  const readings = Object.entries(READING_CONDITIONS[hanzi] ?? {})
    .filter(([, condition]) => condition(context))
    .map(([reading]) => reading);
  return readings.length === 1 ? readings[0] : undefined;
}
