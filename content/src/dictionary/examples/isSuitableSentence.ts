import { hasOnlyStandardHanzi } from '../characterSets';
import type { SentencePair } from './readTatoeba';

/** One sentence of Chinese characters, without Latin letters, digits or quotations. */
const CHINESE_SHAPE_PATTERN = /^(?=.{4,21}$)\p{Script=Han}+([，、]\p{Script=Han}+)*[。？！]$/u;
const ENGLISH_SHAPE_PATTERN = /^[ !#-~]{1,100}$/;

const BLOCKED_ENGLISH_WORDS = String.raw`
  fuck\w* shit\w* damn\w* hell ass asshole bitch\w* bastard\w* crap\w* piss\w* fart\w* poop\w* pee suck\w* screw\w*
  sex\w* naked nude rap(e|ed|ist) breasts? boobs? penis virgin porn\w* prostitut\w* condoms? seduc\w* panties bra underwear
  kill\w* murder\w* suicide stab(bed|s)? shoot\w* shot guns? gunshots? pistols? rifles? bullets? bomb\w* tortur\w*
  strangl\w* punch\w* slap\w* beaten corpses? dead die[ds]? dying hanged executed terroris\w* kidnap\w* hostages?
  poison\w* steal revenge abus\w* slaves? nazis? hitler heroin cocaine marijuana drugs
  idiot\w* stupid\w* fools? foolish moron\w* dumb jerk losers? ugly fat retard\w* liars? cowards? crazy insane
  freak\w* creep\w* disgust\w* pathetic useless alcoholic hates? hated despise\w* gay lesbian racist jews? muslims?`;

const BLOCKED_ENGLISH_PATTERN = new RegExp(
  String.raw`\b(${BLOCKED_ENGLISH_WORDS.trim().replace(/\s+/g, '|')}|shut up|get lost|ma[dk]e love|(sleep|slept|sleeping) with|(beat|hit|kicked) (him|her|me|you|tom|mary))\b`,
  'i',
);

const BLOCKED_CHINESE_PATTERN =
  /[杀屁屎蠢傻笨奸婊娼妓尸揍裸]|他妈的|^妈的|混蛋|王八|白痴|闭嘴|去死|该死|找死|做爱|^滚|滚[开蛋出]|变态|废物|神经病|打死/;

/** Spellings left by conversion from traditional characters, and frequent typing errors. */
const NONSTANDARD_SPELLING_PATTERN =
  /甚么|日圆|显着|着名|转帐|团对|(?<![显名原土编])著(?![名作称])|沈[默重]|计画|彷佛|部份|身分|藉|的很[好快多慢晚早]|在那[里儿]?？|的得|在也|好象|(?<![这那什怎多要])么|[他她你我]门|那一[个天]？/;

/** Tatoeba often translates 元 and 块 as "dollar", which a learner would take for their meaning. */
function hasConvertedCurrency(chinese: string, english: string): boolean {
  return /\$|\b(dollar|buck)s?\b/i.test(english) && !/美[元金]/.test(chinese);
}

/** True for a short, decent sentence in standard simplified spelling. */
export function isSuitableSentence({ chinese, english }: SentencePair): boolean {
  return (
    CHINESE_SHAPE_PATTERN.test(chinese) &&
    ENGLISH_SHAPE_PATTERN.test(english) &&
    hasOnlyStandardHanzi(chinese) &&
    !NONSTANDARD_SPELLING_PATTERN.test(chinese) &&
    !hasConvertedCurrency(chinese, english) &&
    !BLOCKED_CHINESE_PATTERN.test(chinese) &&
    !BLOCKED_ENGLISH_PATTERN.test(english)
  );
}
