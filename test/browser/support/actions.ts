import { expect } from '@playwright/test';

import { readSounds } from './audioProbe';

export const FOOD_WORDS = ['水', '茶', '咖啡', '米饭', '苹果', '吃', '喝', '买单', '朋友', '老师'];

export function findButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).last();
}

/** Covered screens stay in the DOM, so text is looked for among visible elements. */
export function findText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function findByTestId(page, testId) {
  return page
    .locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`)
    .filter({ visible: true });
}

export function findRows(page) {
  return findByTestId(page, 'entry-row');
}

/** FlashList recycles rows, so their order in the DOM is not their order on the screen. */
export function readRowTexts(rows, selector = '[lang="zh-CN"]') {
  return rows.evaluateAll(
    (elements, textSelector) =>
      elements
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((element) => element.querySelector(textSelector).textContent),
    selector,
  );
}

export async function pressButton(scope, name) {
  await findButton(scope, name).click();
}

export async function chooseOption(page, name) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/**
 * Resolves once the results have been swapped in, because Playwright counts the transparent back
 * buffer as visible. The page's timers fire in order, so this one follows the app's 150 ms timer.
 */
export async function typeQuery(page, query) {
  await page.getByRole('searchbox').fill(query);
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 200)));
}

export async function openEntry(page, entryId) {
  await page.goto(`/entry/${encodeURIComponent(entryId)}`);
}

export async function nameList(page, name, confirmLabel = 'Create') {
  await page.getByLabel('List name').fill(name);
  await pressButton(page, confirmLabel);
}

/** Imports Pleco text and ends on the Lists tab. */
export async function importLists(page, lines) {
  await page.goto('/import');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /Choose a file/);
  await (
    await fileChooser
  ).setFiles({ name: 'words.txt', mimeType: 'text/plain', buffer: Buffer.from(lines.join('\n')) });
  await pressButton(page, /^Save /);
  await page.waitForURL(/lists/);
  await page.goto('/lists');
  await expect(findByTestId(page, 'list-row').first()).toBeVisible();
}

export async function openNewList(page, name, words) {
  await importLists(page, [`//${name}`, ...words]);
  await pressButton(page, new RegExp(`^${name} [\\d,]+ entr`));
  await expect(findRows(page).first()).toBeVisible();
}

export async function buyFullEdition(page) {
  await page.goto('/upgrade');
  await pressButton(page, /^Buy for/);
  await expect(findText(page, 'Everything is unlocked')).toBeVisible({ timeout: 120_000 });
  await pressButton(page, 'Done');
}

/** Presses the mouse on `target` and moves it. The caller releases it. */
export async function startDrag(page, target, { deltaX = 0, deltaY = 0 }) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 12 });
}

export async function recordTake(page, seconds) {
  await findButton(page, 'Hold to record').hover();
  await page.mouse.down();
  await page.waitForFunction(
    (minSeconds) =>
      Number(
        document.querySelector('[aria-label="Stop recording"]')?.textContent.match(/[\d.]+/),
      ) >= minSeconds,
    seconds,
  );
  await page.mouse.up();
  await expect(findButton(page, 'Hold to record')).toBeVisible();
}

export async function answerCard(page, grade) {
  await pressButton(page, 'Show answer');
  await pressButton(page, new RegExp(`^${grade}`));
  await expect(findButton(page, /^Knew it/)).toBeHidden();
  await expect(findButton(page, 'Undo last answer')).toHaveAttribute('aria-busy', 'false');
}

/** Waits until the playback time of the latest sound has really advanced. */
export async function expectPlayback(page, expected = { kind: 'audio/mpeg' }) {
  await expect.poll(async () => (await readSounds(page)).at(-1)).toMatchObject(expected);
  await expect
    .poll(async () => (await readSounds(page)).at(-1).playedSeconds)
    .toBeGreaterThan(0.15);
}
