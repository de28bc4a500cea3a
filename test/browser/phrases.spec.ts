import {
  expectPlayback,
  findButton,
  findByTestId,
  findRows,
  findText,
  openEntry,
  pressButton,
  readRowTexts,
  typeQuery,
} from './support/actions';
import { readSounds } from './support/audioProbe';
import { expect, test } from './support/fixtures';

const ESSENTIALS = [
  'Toilet',
  'How much',
  'The bill',
  'Go to this address',
  'Peanut allergy',
  'Call a doctor',
  "I don't understand",
];

test('offline, each essential phrase sounds one tap from the Phrases tab', async ({
  page,
  context,
}) => {
  await page.goto('/phrases');
  await expect(findText(page, 'Say it now')).toBeVisible();
  await context.setOffline(true);
  for (const [index, label] of ESSENTIALS.entries()) {
    await pressButton(page, new RegExp(`^${label}`));
    await expect.poll(() => readSounds(page)).toHaveLength(index + 1);
    await expectPlayback(page);
    await pressButton(page, 'Close');
  }
});

test('the field on the Phrases tab finds phrases and no words', async ({ page }) => {
  await page.goto('/phrases');
  await typeQuery(page, 'peanut');
  await expect.poll(() => readRowTexts(findRows(page))).toContain('我对花生过敏');
  expect(await readRowTexts(findRows(page))).not.toContain('花生');
});

test("a phrase's tile opens its word", async ({ page }) => {
  await openEntry(page, '我对花生过敏:wo3dui4hua1sheng1guo4min3');
  await pressButton(page, /^过敏 guòmǐn/);
  await expect(findByTestId(page, 'headword')).toHaveText('过敏');
});

test('a double tap on a category does not open one of its phrases', async ({ page }) => {
  await page.goto('/phrases');
  await findButton(page, /^Transport/).hover();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await findButton(page, /^Transport/).dblclick({ delay: 60 });
  await page.clock.resume();
  await expect(findButton(page, 'Play all')).toBeVisible();
  expect(page.url()).toContain('/phrases/');
});
