import { expect } from '@playwright/test';

import {
  answerCard,
  chooseOption,
  findButton,
  findByTestId,
  findRows,
  findText,
  FOOD_WORDS,
  importLists,
  nameList,
  openNewList,
  openTab,
  pressButton,
  startDrag,
  typeQuery,
} from './actions';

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

async function retryMissedQuestions(page) {
  const missedCount = await findRows(page).count();
  if (missedCount > 0) await pressButton(page, 'Retry missed');
  for (let questionIndex = 0; questionIndex < missedCount; questionIndex++) {
    await findByTestId(page, 'quiz-choice').first().click();
    await pressButton(page, /^(Next|See result)$/);
  }
}

export const STUDY_TOURS = {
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
    await pressButton(page, 'Move 水');
    await visit('row-options');
    await pressButton(page, 'Close');
    await startDrag(page, findButton(page, 'Move 水'), { deltaY: 130 });
    await visit('dragging');
    await page.mouse.up();
    await startDrag(page, findRows(page).filter({ hasText: '茶' }), { deltaX: -140 });
    await visit('swiping');
    await page.mouse.up();
    await visit('undo');
    await importLists(page, ['//Places', '图书馆']);
    await pressButton(page, /^Places/);
    await visit('detail-locked');
    await openNewList(page, 'Taxi', ['请帮我叫一辆出租车', '请帮我叫一辆计程车', '谢谢']);
    await visit('detail-phrases');
  },

  async longList(page, visit) {
    await page.goto('/lists');
    await pressButton(page, 'Ready-made');
    await page
      .getByRole('button', { name: /^HSK 1/ })
      .first()
      .click();
    await pressButton(page, 'Back');
    await pressButton(page, /^HSK 1 \d+ entries$/);
    await visit('detail-long');
    await typeQuery(page, 'shi');
    await expect(findText(page, /^\d+ of \d+ entries$/)).toBeVisible();
    await visit('detail-filtered');
    await typeQuery(page, 'giraffe');
    await expect(findText(page, 'No matches in this list')).toBeVisible();
    await visit('detail-no-matches');
  },

  async importColumns(page, visit) {
    await page.goto('/import');
    await page.getByLabel('Words to import').fill('水 water 茶 tea\n米饭 rice 咖啡 coffee');
    await pressButton(page, 'Preview');
    await expect(findButton(page, 'Add these 2 words too')).toBeVisible();
    await visit('preview');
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
    await pressButton(page, 'Stop here');
    await visit('study-more-phrases');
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
    await pressButton(page, 'Next');
    await pressButton(page, 'Start over');
    await visit('start-over');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Close');
    await visit('study-caught-up');
    await page.clock.install();
    await openNewList(page, 'Readings', ['好']);
    await pressButton(page, 'Flashcards');
    await pressButton(page, /^Flashcards Leitner/);
    await visit('front-with-part-of-speech');
    await answerCard(page, 'Knew it');
    await expect(findText(page, 'All caught up')).toBeVisible();
    await page.clock.fastForward(2 * DAY_MS);
    await expect(findText(page, 'Time to review')).toBeVisible();
    await visit('summary-due-again');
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
    await page.goto('/phrases/transport');
    await pressButton(page, /^Add all/);
    await visit('add-all');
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
      if (dayOffset === 1) await retryMissedQuestions(page);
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
};
