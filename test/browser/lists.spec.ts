import fs from 'node:fs/promises';

import {
  chooseOption,
  findButton,
  findByTestId,
  findRows,
  findText,
  importLists,
  nameList,
  openNewList,
  openTab,
  pressButton,
  readRowTexts,
  startDrag,
  typeQuery,
} from './support/actions';
import { readSounds } from './support/audioProbe';
import { expect, test } from './support/fixtures';

const ROW_HEIGHT = 76;

const expectOrder = (page, expected) =>
  expect.poll(() => readRowTexts(findRows(page))).toEqual(expected);

test('a dragged order survives a relaunch @check-06', async ({ page }) => {
  await page.goto('/lists');
  await pressButton(page, 'New list');
  await nameList(page, 'Food');
  await openTab(page, 'Search');
  for (const hanzi of ['水', '茶', '米饭']) {
    await typeQuery(page, hanzi);
    await page.waitForTimeout(300);
    await pressButton(page, new RegExp(`^${hanzi} `));
    await pressButton(page, 'Add to list');
    await page.getByRole('checkbox', { name: 'Food' }).click();
    await expect(page.getByRole('checkbox', { name: 'Food' })).toBeChecked();
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
  }
  await openTab(page, 'Lists');
  await pressButton(page, 'Food 3 entries');
  await startDrag(page, findButton(page, 'Move 水'), { deltaY: 2 * ROW_HEIGHT });
  await page.mouse.up();
  await expectOrder(page, ['茶', '米饭', '水']);
  await pressButton(page, 'Back');
  await expect(findByTestId(page, 'list-row')).toContainText('茶');

  await page.reload();
  await pressButton(page, 'Food 3 entries');
  await expectOrder(page, ['茶', '米饭', '水']);
});

test('a list plays Chinese, then English, with the chosen gap @check-07', async ({ page }) => {
  await openNewList(page, 'Food', ['水', '咖啡', '苹果']);
  await pressButton(page, 'Play list');
  await page.getByRole('switch', { name: 'English after Chinese' }).click();
  await chooseOption(page, '3 s');
  await pressButton(page, 'Minimize');
  await pressButton(page, 'Stop list');
  const earlierSoundCount = (await readSounds(page)).length;

  await pressButton(page, 'Play list');
  await expect(findText(page, 'Finished')).toBeVisible({ timeout: 60_000 });
  const sounds = (await readSounds(page))
    .slice(earlierSoundCount)
    .filter(({ kind }) => kind !== 'audio/wav');
  expect(sounds.map(({ text }) => text ?? 'clip')).toEqual([
    'clip',
    'water',
    'clip',
    'coffee',
    'clip',
    'apple',
  ]);
  expect(sounds[2].startTime - sounds[1].endTime).toBeGreaterThan(2900);
  expect(sounds[4].startTime - sounds[3].endTime).toBeGreaterThan(2900);
});

test('a swipe removes an entry, and Undo puts it back', async ({ page }) => {
  await openNewList(page, 'Food', ['水', '茶', '米饭']);
  await startDrag(page, findRows(page).filter({ hasText: '茶' }), { deltaX: -150 });
  await page.mouse.up();
  await expectOrder(page, ['水', '米饭']);
  await pressButton(page, 'Undo');
  await expectOrder(page, ['水', '茶', '米饭']);
  await pressButton(page, /^茶 /);
  await expect(findByTestId(page, 'headword')).toHaveText('茶');
});

test('a short swipe neither removes nor opens the entry', async ({ page }) => {
  await openNewList(page, 'Food', ['水', '茶']);
  await startDrag(page, findRows(page).filter({ hasText: '茶' }), { deltaX: -50 });
  await page.mouse.up();
  await expect(findText(page, 'Remove')).toBeHidden();
  await expectOrder(page, ['水', '茶']);
});

test('dragging to the edge scrolls to the end of the list', async ({ page }) => {
  await openNewList(page, 'Numbers', [...'一二三四五六七八九十百我你他好']);
  await startDrag(page, findButton(page, 'Move 一'), { deltaY: 630 });
  await expect(findButton(page, 'Move 好')).toBeInViewport({ ratio: 1 });
  await page.waitForTimeout(1000);
  await page.mouse.up();
  await expect
    .poll(async () => (await readRowTexts(findRows(page))).slice(-2))
    .toEqual(['好', '一']);
});

test('lists are reordered by dragging', async ({ page }) => {
  await importLists(page, ['//Drinks', '茶', '//Food', '米饭']);
  await startDrag(page, findButton(page, 'Move Drinks'), { deltaY: ROW_HEIGHT });
  await page.mouse.up();
  await expect.poll(() => readRowTexts(findByTestId(page, 'list-row'))).toEqual(['米', '茶']);
});

test('quotes, markup and emoji in a new name stay text', async ({ page }) => {
  const name = `<img src=x> "it's" 🍜 %s`;
  await importLists(page, ['//Food', '米饭']);
  await pressButton(page, 'Options for Food');
  await pressButton(page, 'Rename');
  await nameList(page, name, 'Save');
  await expect(findButton(page, `${name} 1 entry`)).toBeVisible();
});

test('an exported file imports back to the same list', async ({ page }) => {
  await openNewList(page, 'Readings', ['长\tzhang3', '水', '长\tchang2']);
  await pressButton(page, 'List options');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export for Anki');
  const text = await fs.readFile(await (await download).path(), 'utf8');
  await pressButton(page, 'Delete list');
  await pressButton(page, 'Delete');
  await expect(findText(page, 'No lists yet')).toBeVisible();

  await importLists(page, [text]);
  await pressButton(page, 'Readings 3 entries');
  await expect
    .poll(() => readRowTexts(findRows(page), '[lang="zh-CN"] + *'))
    .toEqual(['zhǎng', 'shuǐ', 'cháng']);
});

test('a sheet closes when its header is dragged down', async ({ page }) => {
  await openNewList(page, 'Food', ['水']);
  await pressButton(page, 'List options');
  await startDrag(page, page.getByRole('dialog').getByRole('heading'), { deltaY: 140 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});
