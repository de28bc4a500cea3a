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
  readRowTexts,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'Asia/Shanghai' });

/** Opens the due card at 09:00 on this day of March 2027. */
async function startReviewOn(page, day) {
  await page.clock.setFixedTime(Date.UTC(2027, 2, day, 1));
  await page.goto('/study');
  await pressButton(page, 'Review cards');
}

async function knowCardOn(page, days) {
  await importLists(page, ['水']);
  for (const day of days) {
    await startReviewOn(page, day);
    await answerCard(page, 'Knew it');
  }
}

test('"Knew it" moves a card from box 2 to box 3, due 3 days later @check-08', async ({ page }) => {
  await knowCardOn(page, [1]);
  await startReviewOn(page, 2);
  await expect(findText(page, 'Box 2 · 1 left')).toBeVisible();
  await answerCard(page, 'Knew it');
  await expect(page.getByRole('group', { name: 'Box 3: 1 card' })).toBeVisible();
  await expect(findText(page, /^Next review: Fri, Mar 5 at 9:00\sAM/)).toBeVisible();
});

test('"Didn\'t" returns a card from box 4 to box 1 with one more lapse @check-09', async ({
  page,
}) => {
  await knowCardOn(page, [1, 2, 5]);
  await startReviewOn(page, 12);
  await expect(findText(page, 'Box 4 · 1 left')).toBeVisible();
  await answerCard(page, "Didn't");
  await startReviewOn(page, 12);
  await expect(findText(page, 'Box 1 · 1 lapse · 1 left')).toBeVisible();
});

test('the streak counts consecutive study days', async ({ page }) => {
  await knowCardOn(page, [1, 2]);
  await pressButton(page, 'Done');
  await openTab(page, 'History');
  await expect(findText(page, '2 days')).toBeVisible();
});

/** Lets the first question time out, and returns its headword. */
async function takeQuizWithTimeout(page) {
  await openNewList(page, 'Food', FOOD_WORDS);
  await pressButton(page, 'Quiz');
  await chooseOption(page, '5');
  await chooseOption(page, '10 s');
  await pressButton(page, 'Start quiz');
  await expect(findText(page, "Time's up")).toBeVisible({ timeout: 30_000 });
  const timedOutHanzi = await findByTestId(page, 'headword').textContent();
  for (let questionNumber = 2; questionNumber <= 5; questionNumber++) {
    await pressButton(page, 'Next');
    await findByTestId(page, 'quiz-choice').first().click();
  }
  await pressButton(page, 'See result');
  return timedOutHanzi;
}

test('a question that times out is counted wrong and listed as missed @check-10', async ({
  page,
}) => {
  const timedOutHanzi = await takeQuizWithTimeout(page);
  await expect(page.getByRole('group', { name: /^Score: [0-4]\/5$/ })).toBeVisible();
  expect(await readRowTexts(findRows(page))).toContain(timedOutHanzi);
});

test('missed entries can be added to a new list', async ({ page }) => {
  await takeQuizWithTimeout(page);
  await pressButton(page, 'Add missed to list');
  const missedCount = await findRows(page).count();
  await pressButton(page, 'New list');
  await nameList(page, 'Hard');
  await expect(page.getByRole('checkbox', { name: `Hard ${missedCount} entr` })).toBeChecked();
});

test('"Retry missed" asks only the missed questions', async ({ page }) => {
  await takeQuizWithTimeout(page);
  await expect(findButton(page, 'Retry missed')).toBeVisible();
  const missedCount = await findRows(page).count();
  await pressButton(page, 'Retry missed');
  await expect(findText(page, `Question 1 of ${missedCount}`)).toBeVisible();
});

test('a double tap on "Show answer" does not grade the card', async ({ page }) => {
  await importLists(page, ['水']);
  await startReviewOn(page, 1);
  await findButton(page, 'Show answer').dblclick({ position: { x: 300, y: 30 } });
  await expect(findButton(page, /^Knew it/)).toBeVisible();
  await expect(findText(page, 'New · 1 left')).toBeVisible();
});

test('Next works straight after a simple flashcard is flipped', async ({ page }) => {
  await page.clock.install();
  await openNewList(page, 'Food', FOOD_WORDS);
  await pressButton(page, 'Flashcards');
  await pressButton(page, /^Flashcards Simple/);
  await findButton(page, 'Next').hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  await pressButton(page, /Tap to flip/);
  await pressButton(page, 'Next');
  await expect(findText(page, '2 of 10')).toBeVisible();
});
