import fc from 'fast-check';

import { createSeededRandom } from '@/test/support/seededRandom';

import { createPlayerState, reducePlayer, replacePlaylist } from './playerMachine';

/** Returns the first state and the state after each event. */
function runEvents(
  events,
  {
    entryIds = 'abc',
    speaksEnglish = false,
    isRepeating = false,
    isShuffled = false,
    seed = 1,
  } = {},
) {
  const random = createSeededRandom(seed);
  const states = [
    createPlayerState(
      { title: 'Food', entryIds: [...entryIds] },
      { isRepeating, isShuffled },
      random,
    ),
  ];
  for (const event of events)
    states.push(reducePlayer(states.at(-1), event, { speaksEnglish, random }));
  return states;
}

const getEntryId = ({ order, entryIndex }) => order[entryIndex];
const describeState = (state) =>
  state.status === 'playing' ? `${getEntryId(state)} ${state.step}` : state.status;

test('each entry plays Chinese, then English, then the gap', () => {
  const states = runEvents(Array(5).fill('stepFinished'), { entryIds: 'ab', speaksEnglish: true });
  expect(states.map(describeState)).toEqual([
    'a chinese',
    'a english',
    'a gap',
    'b chinese',
    'b english',
    'ended',
  ]);
});

test('repeat starts over after a gap', () => {
  const states = runEvents(['stepFinished', 'stepFinished'], { entryIds: 'a', isRepeating: true });
  expect(states.map(describeState)).toEqual(['a chinese', 'a gap', 'a chinese']);
});

test('previous stops at the first entry', () => {
  expect(runEvents(['next', 'previous', 'previous']).map(getEntryId)).toEqual(['a', 'b', 'a', 'a']);
});

test('resuming plays the interrupted entry again', () => {
  expect(runEvents(['stepFinished', 'pause', 'play']).map(describeState)).toEqual([
    'a chinese',
    'a gap',
    'paused',
    'a chinese',
  ]);
});

test('a failed clip is skipped', () => {
  expect(describeState(runEvents(['stepFailed'], { speaksEnglish: true }).at(-1))).toBe(
    'b chinese',
  );
});

test('a repeating list in which every clip fails ends', () => {
  expect(runEvents(Array(3).fill('stepFailed'), { isRepeating: true }).at(-1).status).toBe('ended');
});

function playTwoShuffledRounds(seed) {
  const options = { entryIds: 'abcde', isShuffled: true, isRepeating: true, seed };
  const playedIds = runEvents(Array(9).fill('next'), options).map(getEntryId);
  return [playedIds.slice(0, 5), playedIds.slice(5)];
}

test('shuffle plays each entry once a round', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      expect(playTwoShuffledRounds(seed).map((round) => round.sort().join(''))).toEqual([
        'abcde',
        'abcde',
      ]);
    }),
  );
});

test('a shuffled round does not open with the entry that closed the last one', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const [firstRound, secondRound] = playTwoShuffledRounds(seed);
      expect(secondRound[0]).not.toBe(firstRound.at(-1));
    }),
  );
});

test('toggling shuffle keeps the current entry', () => {
  fc.assert(
    fc.property(fc.nat(), fc.boolean(), (seed, isShuffled) => {
      const [, before, after] = runEvents(['next', 'toggleShuffle'], { isShuffled, seed });
      expect(getEntryId(after)).toBe(getEntryId(before));
    }),
  );
});

describe('an edit of the list', () => {
  function editList(events, entryIds, options) {
    const playlist = { title: 'Food', entryIds: [...entryIds] };
    return replacePlaylist(runEvents(events, options).at(-1), playlist, createSeededRandom(1));
  }

  test('does not interrupt an entry that is kept', () => {
    expect(describeState(editList(['next', 'stepFinished'], 'cdab'))).toBe('b gap');
  });

  test('that removes the current entry starts the next one', () => {
    expect(describeState(editList(['next', 'stepFinished'], 'ac'))).toBe('c chinese');
  });

  test('that removes the current entry leaves a paused player paused', () => {
    expect(describeState(editList(['next', 'pause'], 'ac'))).toBe('paused');
  });

  test.each([
    [false, 'ended'],
    [true, 'a chinese'],
  ])(
    'that removes the playing last entry, with isRepeating %s, gives "%s"',
    (isRepeating, expected) => {
      expect(describeState(editList(['next', 'next'], 'ab', { isRepeating }))).toBe(expected);
    },
  );

  test('keeps a shuffled order and appends new entries', () => {
    const [{ order }] = runEvents([], { isShuffled: true });
    expect(editList([], 'dabc', { isShuffled: true }).order).toEqual([...order, 'd']);
  });
});

test('a shuffled round that starts at a chosen entry still plays every entry', () => {
  const { order, entryIndex } = createPlayerState(
    { title: 'Food', entryIds: [...'abcdef'] },
    { isRepeating: false, isShuffled: true },
    createSeededRandom(1),
    'd',
  );
  const [firstId, ...otherIds] = order.slice(entryIndex);
  expect([firstId, ...otherIds.sort()].join('')).toBe('dabcef');
});
