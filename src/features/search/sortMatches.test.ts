import { encodePosting, getCommonnessRank, getGrade } from './posting';
import { collectMatches, sortMatches } from './sortMatches';

const term = { language: 'en', words: ['tea'] } as const;

function createMatch(commonnessRank: number, { grade = 0, headwordLength = 1 } = {}) {
  const posting = encodePosting({ grade, headwordLength, commonnessRank, isPhrase: false });
  return { posting, term, isWholeWord: true };
}

const sortRanks = (matches) =>
  sortMatches(matches).map(({ posting }) => getCommonnessRank(posting));

test('a better grade outranks a shorter headword', () => {
  expect(sortRanks([createMatch(1, { grade: 1 }), createMatch(2, { headwordLength: 30 })])).toEqual(
    [2, 1],
  );
});

test('a shorter headword outranks a commoner one', () => {
  expect(sortRanks([createMatch(1, { headwordLength: 2 }), createMatch(2)])).toEqual([2, 1]);
});

test('commonness breaks ties', () => {
  expect(sortRanks([createMatch(150_000), createMatch(7)])).toEqual([7, 150_000]);
});

test('an entry keeps only its best match', () => {
  const matches = sortMatches([createMatch(1, { grade: 9 }), createMatch(1, { grade: 2 })]);
  expect(matches.map(({ posting }) => getGrade(posting))).toEqual([2]);
});

test('later tiers are not looked up once 50 entries match', () => {
  const postings = Uint32Array.from({ length: 60 }, (_, rank) => createMatch(rank).posting);
  function* findTiers() {
    yield { postings, term, isWholeWord: true };
    throw new Error('Unexpected lookup of the second tier');
  }
  expect(collectMatches(findTiers())).toHaveLength(50);
});
