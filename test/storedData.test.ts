import fs from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { readCards } from '@/src/features/flashcards/cardStorage';
import { readLookups } from '@/src/features/history/lookupStorage';
import { loadStudyDays, useStudyDaysStore } from '@/src/features/history/studyDays';
import { readListEntryIds, readLists } from '@/src/features/lists/listStorage';
import { getPlayerPosition, loadPlayerPositions } from '@/src/features/player/playerPositions';
import { pitchSummarySchema } from '@/src/features/pronunciation/analysis/pitchSummary';
import {
  readEarlierPitchSummaries,
  readTakes,
} from '@/src/features/pronunciation/takes/takeStorage';
import { readQuizResult } from '@/src/features/quiz/quizResultStorage';
import { loadSettings, useSettings } from '@/src/features/settings/settings';
import { loadStudyPreferences, useStudyPreferences } from '@/src/features/study/studyPreferences';
import { readOwnership } from '@/src/features/upgrade/entitlementStorage';

import playerPositions from './fixtures/player-positions-v1.json';
import preferences from './fixtures/preferences-v1.json';
import { createMemoryDatabase } from './support/memoryDatabase';
import { openDevPack } from './support/testPacks';

jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: jest.fn() }));

describe('data that release 1.0.0 stored', () => {
  const sql = fs.readFileSync(path.join(__dirname, 'fixtures/user-data-v1.sql'), 'utf8');
  const database = createMemoryDatabase(sql);

  beforeEach(() => {
    AsyncStorage.getItem.mockImplementation(async (key) => JSON.stringify(preferences[key]));
  });

  test('keeps its lists in order', async () => {
    expect(await readLists(database)).toMatchObject([{ name: '旅行' }, { name: 'Food 🍜' }]);
    expect(await readListEntryIds(database)).toEqual([
      '哪儿:na3r5',
      '西安:xi1an1',
      '我对花生过敏:wo3dui4hua1sheng1guo4min3',
      '水:shui3',
    ]);
  });

  test('keeps its cards', async () => {
    expect(await readCards(database)).toEqual([
      {
        entryId: '长:zhang3',
        box: 3,
        dueAt: 1799659200000,
        lastReviewedAt: 1799400000000,
        lapses: 2,
      },
    ]);
  });

  test('keeps its quiz results', async () => {
    expect(await readQuizResult(database, 'quiz-1')).toEqual({
      id: 'quiz-1',
      source: 'list:list-1',
      type: 'audio',
      questionCount: 2,
      correct: 1,
      secondsPerQuestion: null,
      durationMs: 8400,
      takenAt: 1799400180000,
      missedEntryIds: ['水:shui3'],
    });
  });

  test('keeps its lookups', async () => {
    expect(await readLookups(database)).toMatchObject([
      { entryId: '绿:lü4', viewedAt: 1799400060000 },
      { entryId: '你好:ni3hao3' },
    ]);
  });

  test('keeps its takes and their pitch range', async () => {
    const [summary] = await readEarlierPitchSummaries(database, 'new-take');
    expect(await readTakes(database, '水:shui3')).toEqual([
      { id: 'take-1', filePath: 'recordings/take-1.wav', durationMs: 820 },
    ]);
    expect(pitchSummarySchema.parse(summary)).toEqual(summary);
  });

  test('keeps its entitlement', async () => {
    expect(await readOwnership(database)).toBe('owned');
  });

  test('refers only to entries that the current pack has', async () => {
    const { entries } = await openDevPack('full');
    const entryIds = sql.match(/\p{Script=Han}+:[a-zü1-5]+/gu);
    expect(entries.filterUnlockedIds(entryIds)).toEqual(entryIds);
  });

  test('keeps its settings and study choices', async () => {
    await Promise.all([loadSettings(), loadStudyPreferences()]);
    expect(useSettings.getState()).toMatchObject(preferences.settings);
    expect(useStudyPreferences.getState()).toMatchObject(preferences.studyPreferences);
  });

  test('keeps its study days', async () => {
    await loadStudyDays();
    expect([...useStudyDaysStore.getState().studyDays]).toEqual(preferences.studyDays);
  });
});

test.each([
  ['1.1.0', '{"lastSimpleCard":{"source":"list:list-1","entryId":"水:shui3"}}'],
  ['1.2.0', '{"simpleEntryIdsBySource":{"list:list-1":"水:shui3"}}'],
])('the Simple mode position that release %s stored is kept', async (_release, json) => {
  AsyncStorage.getItem.mockResolvedValue(json);
  await loadStudyPreferences();
  expect(useStudyPreferences.getState().simpleEntryIdsBySource).toEqual({
    'list:list-1': '水:shui3',
  });
});

test('every player position that release 1.4.0 stored is kept', async () => {
  AsyncStorage.getItem.mockImplementation(async (key) =>
    key === 'playerPositions' ? JSON.stringify(playerPositions) : null,
  );
  await loadPlayerPositions();
  const entryIds = Object.keys(playerPositions).map((listId) => getPlayerPosition({ listId }));
  expect(entryIds).toEqual(Object.values(playerPositions));
});

test.each([
  ['{"frontSide":"en","speed":"fast"}', { frontSide: 'en', speed: 1 }],
  ['{"frontSide":"e', { frontSide: 'zh', speed: 1 }],
  ['[]', { frontSide: 'zh', speed: 1 }],
])('the damaged settings %s load as %j', async (json, expected) => {
  AsyncStorage.getItem.mockResolvedValue(json);
  await loadSettings();
  expect(useSettings.getState()).toMatchObject(expected);
});
