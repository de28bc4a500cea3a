/** Model-written groups of everyday English words that the dictionary uses for one meaning. */
const SYNONYM_GROUPS = `
  afraid fear scared frightened dread terrified
  happy glad pleased joyful cheerful delighted merry
  sad sorrowful grieved unhappy upset
  angry furious indignant mad anger
  big large huge enormous giant
  small little tiny
  fast quick quickly rapid swift speedy
  beautiful pretty lovely handsome attractive
  smart clever intelligent wise
  hard difficult tough
  easy simple
  tired weary exhausted fatigued
  sick ill illness disease unwell
  rich wealthy
  strange odd weird peculiar
  quiet silent calm peaceful
  right correct accurate
  wrong mistake error incorrect
  begin start commence
  end finish complete
  buy purchase
  speak talk say tell
  help assist aid
  choose select pick
  answer reply respond
  repair fix mend
  allow permit let
  need require
  get obtain acquire receive gain
  look see watch
  hate dislike loathe detest
  worry worried anxious
  maybe perhaps possibly probably
  often frequently usually
  immediately instantly
  but however yet
  so therefore thus hence
  very extremely
  also too
  child kid
  father dad
  mother mom
  shop store
  job work occupation
  road street
  trip journey travel
  gift present
  toilet restroom bathroom lavatory
  doctor physician
  movie film
  picture photo photograph image`;

const GROUP_HEADS = new Map(
  SYNONYM_GROUPS.trim()
    .split('\n')
    .map((line) => line.trim().split(' '))
    .flatMap((words) => words.map((word) => [word, words[0]] as const)),
);

/** Returns the first word of the group that `word` belongs to, or else `word`. */
export function toCanonicalSynonym(word: string): string {
  return GROUP_HEADS.get(word) ?? word;
}
