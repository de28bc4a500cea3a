import { expect } from '@playwright/test';

import {
  answerCard,
  chooseOption,
  findButton,
  findByTestId,
  findRows,
  findText,
  importLists,
  nameList,
  openEntry,
  openNewList,
  openTab,
  pressButton,
  recordTake,
  startDrag,
  typeQuery,
} from './actions';
import { feedSilence, feedSpeech } from './fakeMicrophone';

export const FOOD_WORDS = ['水', '茶', '咖啡', '米饭', '苹果', '吃', '喝', '买单', '朋友', '老师'];

/** Longer than the search delay and any animation. */
export const SETTLE_MS = 600;
const DAY_MS = 86_400_000;

async function takeQuiz(page, onQuestion = async (_questionIndex, _phase) => {}) {
  await pressButton(page, 'Start quiz');
  for (let questionIndex = 0; questionIndex < 5; questionIndex++) {
    await onQuestion(questionIndex, 'open');
    await findByTestId(page, 'quiz-choice').first().click();
    await onQuestion(questionIndex, 'answered');
    await pressButton(page, /^(Next|See result)$/);
  }
  await expect(findText(page, 'Quiz result')).toBeVisible();
}

/** Each tour starts from a new install and calls `visit(name)` in every state that it reaches. */
export const TOURS = {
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
    await visit('mismatch');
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

  async lists(page, visit) {
    await page.goto('/lists');
    await expect(findText(page, 'No lists yet')).toBeVisible();
    await visit('empty');
    await pressButton(page, 'Ready-made');
    await pressButton(page, /^First words/);
    await visit('ready-made');
    await pressButton(page, 'Back');
    await pressButton(page, 'Import');
    await visit('import');
    await page
      .getByLabel('Words to import')
      .fill(['//Food', 'noodles', '水\tshui1', '图书馆', ...FOOD_WORDS, '我对花生过敏'].join('\n'));
    await pressButton(page, 'Preview');
    await visit('import-preview');
    await pressButton(page, /^Save /);
    await expect(findButton(page, 'Play list')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'New list');
    await nameList(page, 'A very long name for the trip to Taiwan');
    await visit('tab');
    await pressButton(page, 'Options for Food');
    await visit('options');
    await pressButton(page, 'Delete list');
    await visit('delete');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Close');
    await pressButton(page, /^A very long/);
    await visit('detail-empty');
    await pressButton(page, 'Back');
    await pressButton(page, /^Food/);
    await visit('detail');
    await startDrag(page, findButton(page, 'Move 水'), { deltaY: 130 });
    await visit('dragging');
    await page.mouse.up();
    await startDrag(page, findRows(page).filter({ hasText: '茶' }), { deltaX: -140 });
    await visit('swiping');
    await page.mouse.up();
    await visit('undo');
  },

  async player(page, visit) {
    await openNewList(page, 'Food', FOOD_WORDS);
    await pressButton(page, 'Play list');
    await pressButton(page, 'Next');
    await pressButton(page, 'Next');
    await visit('playing');
    await pressButton(page, 'Minimize');
    await pressButton(page, 'Back');
    await openTab(page, 'Search');
    await visit('mini');
  },

  async flashcards(page, visit) {
    await page.goto('/study');
    await expect(findText(page, 'Start learning')).toBeVisible();
    await visit('study-new');
    await pressButton(page, 'Learn your first phrases');
    for (let answerCount = 0; answerCount < 20; answerCount++) await answerCard(page, 'Knew it');
    await visit('break');
    await importLists(page, ['//Food', '米饭', '茶']);
    await openTab(page, 'Study');
    await visit('study-due');
    await pressButton(page, /^All lists/);
    await visit('source-sheet');
    await pressButton(page, 'Close');
    await pressButton(page, 'Review cards');
    await visit('front');
    await pressButton(page, 'Show answer');
    await visit('back');
    await pressButton(page, /^Knew it/);
    await answerCard(page, 'Knew it');
    await visit('summary');
    await pressButton(page, 'Practise anyway');
    await visit('simple');
    await pressButton(page, 'Close');
    await visit('study-caught-up');
  },

  async quiz(page, visit) {
    await openNewList(page, 'Food', FOOD_WORDS);
    for (const type of ['Chinese', 'English', 'Audio']) {
      await pressButton(page, 'Quiz');
      await chooseOption(page, '5');
      await chooseOption(page, '30 s');
      await chooseOption(page, new RegExp(`^${type}`));
      if (type === 'Chinese') await visit('setup');
      await takeQuiz(
        page,
        async (questionIndex, phase) =>
          questionIndex === 0 && visit(`${type.toLowerCase()}-${phase}`),
      );
      if (type === 'Chinese') await visit('result');
      await pressButton(page, 'Done');
    }
    await pressButton(page, 'Quiz');
    await pressButton(page, 'Start quiz');
    await pressButton(page, 'Close');
    await visit('leave');
    await page.goto('/phrases/transport');
    await pressButton(page, 'Study');
    await pressButton(page, /^Quiz/);
    await chooseOption(page, /^English/);
    await takeQuiz(
      page,
      async (questionIndex, phase) => questionIndex === 0 && visit(`phrase-${phase}`),
    );
  },

  async history(page, visit) {
    await page.goto('/history');
    await expect(findText(page, 'No lookups yet')).toBeVisible();
    await visit('empty');
    await openNewList(page, 'Food', FOOD_WORDS);
    await pressButton(page, /^茶/);
    await page.waitForTimeout(1200);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    for (const dayOffset of [0, 1, 3, 4]) {
      await page.clock.setSystemTime(Date.now() + dayOffset * DAY_MS);
      await openTab(page, 'Study');
      await pressButton(page, 'Review cards');
      for (const grade of ['Knew it', 'Knew it', "Didn't"]) await answerCard(page, grade);
      await pressButton(page, 'Close');
      await chooseOption(page, /^Quiz/);
      await pressButton(page, 'Start');
      await chooseOption(page, '5');
      await takeQuiz(page);
      await pressButton(page, 'Done');
      await openTab(page, 'History');
      await findText(page, 'Quiz scores').evaluate((heading) =>
        heading.scrollIntoView({ block: 'center' }),
      );
      if (dayOffset === 0) await visit('one-point');
    }
    await visit('scores');
    await findText(page, 'Study streak').scrollIntoViewIfNeeded();
    await visit('streak');
    await pressButton(page, 'Clear lookup history');
    await visit('clear');
  },

  async upgrade(page, visit) {
    await openEntry(page, '图书馆:tu2shu1guan3');
    await pressButton(page, 'Upgrade');
    await visit('offer');
    await pressButton(page, 'Restore purchases');
    await visit('no-purchase');
    await page.context().setOffline(true);
    await visit('offline');
    await page.context().setOffline(false);

    let requestCount = 0;
    const stalledRoute = new Promise((resolve) =>
      page.route('**/*.zip', (route) => (++requestCount === 4 ? resolve(route) : route.continue())),
    );
    await pressButton(page, /^Buy for/);
    const route = await stalledRoute;
    await visit('downloading');
    await route.abort();
    await visit('paused');
    await pressButton(page, 'Keep browsing');
    await visit('banner');
    await page.goto('/upgrade');
    await expect(findText(page, 'Everything is unlocked')).toBeVisible({ timeout: 120_000 });
    await visit('installed');
  },

  async settings(page, visit) {
    await page.goto('/settings');
    await expect(findText(page, 'Learning')).toBeVisible();
    await visit('settings');
    await pressButton(page, 'Delete my recordings');
    await visit('delete-recordings');
    await pressButton(page, 'Cancel');
    await pressButton(page, /^Tone guide/);
    await visit('tone-guide');
    await pressButton(page, 'Back');
    await pressButton(page, /^Credits/);
    await visit('credits');
    await page.route('**/catalog*.pack', (route) => route.fulfill({ body: 'damaged' }));
    await page.reload();
    await expect(findText(page, 'Something went wrong')).toBeVisible();
    await visit('recovery');
  },
};

/** The upgrade tour cuts a download. */
export const TOUR_ERROR_PATTERNS = { upgrade: /ERR_FAILED/ };
