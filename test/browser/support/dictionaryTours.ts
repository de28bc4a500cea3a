import { expect } from '@playwright/test';

import {
  chooseOption,
  findButton,
  findText,
  nameList,
  openEntry,
  pressButton,
  recordTake,
  startDrag,
  typeQuery,
} from './actions';
import { feedHumming, feedSilence, feedSpeech } from './fakeMicrophone';

export const DICTIONARY_TOURS = {
  async search(page, visit) {
    await page.goto('/');
    await expect(findText(page, 'Try these')).toBeVisible();
    await visit('first-launch');
    const queries = {
      pinyin: 'ni hao',
      english: 'water',
      sentence: '我想喝咖啡和绿茶',
      close: 'zongguo',
      'no-matches': 'qqqqqq',
      'too-long': 'a'.repeat(201),
    };
    for (const [name, query] of Object.entries(queries)) {
      await typeQuery(page, query);
      await visit(name);
    }
    await chooseOption(page, 'English→Chinese');
    await typeQuery(page, '你好');
    await expect(findText(page, /Only English is being searched/)).toBeVisible();
    await visit('wrong-direction');
  },

  async entry(page, visit) {
    await openEntry(page, '朋友:peng2you5');
    await expect(findText(page, 'Examples')).toBeVisible();
    await visit('word');
    await findText(page, 'Measure words').scrollIntoViewIfNeeded();
    await visit('word-details');
    await pressButton(page, 'Add to list');
    await visit('add-to-list-empty');
    await pressButton(page, 'New list');
    await nameList(page, 'x'.repeat(41));
    await visit('name-too-long');
    await nameList(page, 'People 人');
    await visit('add-to-list');
    await page.getByRole('checkbox').click();
    await visit('removed-from-list');
    await openEntry(page, '图书馆:tu2shu1guan3');
    await expect(findButton(page, 'Upgrade')).toBeVisible();
    await visit('locked');
    await openEntry(page, 'missing');
    await expect(findText(page, 'Not found')).toBeVisible();
    await visit('not-found');
  },

  async phrases(page, visit) {
    await page.goto('/phrases');
    await expect(findText(page, 'Say it now')).toBeVisible();
    await visit('tab');
    await pressButton(page, /^Go to this address/);
    await visit('show');
    await pressButton(page, 'Open entry');
    await visit('entry');
    await pressButton(page, 'Back');
    await pressButton(page, /^Transport/);
    await visit('category');
    await findButton(page, /^Get the full edition/).scrollIntoViewIfNeeded();
    await visit('category-locked');
    await pressButton(page, 'Study');
    await visit('study-sheet');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await typeQuery(page, 'allergic');
    await visit('search');
  },

  async record(page, visit) {
    await page.context().grantPermissions([]);
    await page.goto(`/record/${encodeURIComponent('老师:lao3shi1')}`);
    await expect(findText(page, 'Microphone access is off')).toBeVisible();
    await visit('denied');
    await feedSilence();
    await page.context().grantPermissions(['microphone']);
    await page.reload();
    await expect(findText(page, 'No take yet')).toBeVisible();
    await visit('no-take');
    await recordTake(page, 1);
    await visit('silent');
    await feedSpeech('老师');
    await recordTake(page, 2.5);
    await visit('match');
    await feedSpeech('中国');
    await startDrag(page, findButton(page, 'Hold to record'), {});
    await expect(findButton(page, 'Stop recording')).toContainText(/[2-9]\.\d s/);
    await visit('recording');
    await page.mouse.up();
    await expect(page.getByRole('radio', { name: 'Take 2' })).toBeChecked();
    await visit('other-word');
    await findButton(page, 'Delete take 2').scrollIntoViewIfNeeded();
    await visit('takes');
    await page.goto('/phrases');
    await pressButton(page, /^Peanut/);
    await pressButton(page, 'Open entry');
    await pressButton(page, /^Record & Compare/);
    await feedSpeech('我对花生过敏');
    await recordTake(page, 4.5);
    await visit('phrase');
  },

  async verdicts(page, visit) {
    await page.context().grantPermissions(['microphone']);
    await page.goto(`/record/${encodeURIComponent('十:shi2')}`);
    await feedSpeech('是');
    await recordTake(page, 2.5);
    await visit('different-tone');
    await feedSpeech('老师');
    await recordTake(page, 2.5);
    await visit('syllable-count');
    await feedHumming();
    await recordTake(page, 2.5);
    await visit('humming');
  },
};
