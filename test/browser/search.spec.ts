import {
  chooseOption,
  expectPlayback,
  findButton,
  findByTestId,
  findRows,
  findText,
  openEntry,
  openTab,
  pressButton,
  readRowTexts,
  typeQuery,
} from './support/actions';
import { readSounds } from './support/audioProbe';
import { expect, test } from './support/fixtures';

const SHARE_TEXT = '水\nshuǐ\nwater\n\nShared from Tingshuo';

test('"ni hao" lists the greeting, and Play sounds it @check-01', async ({ page }) => {
  await page.goto('/');
  await typeQuery(page, 'ni hao');
  await expect(findText(page, 'How are you?')).toBeVisible();
  expect((await readRowTexts(findRows(page)))[0]).toBe('你好');
  await pressButton(page, '你好 nǐhǎo Hello');
  await pressButton(page, 'Play');
  await expectPlayback(page);
});

test('a locked entry shows only its headword and Upgrade @check-02', async ({ page }) => {
  await page.goto('/');
  await typeQuery(page, 'library');
  await pressButton(page, '图书馆 túshūguǎn Locked');
  await expect(findByTestId(page, 'headword')).toHaveText('图书馆');
  await expect(findButton(page, 'Upgrade')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(2);
  await expect(page.getByText('library')).toHaveCount(0);
  expect(await readSounds(page)).toEqual([]);
});

test('"water" with English→Chinese lists 水 first @check-03', async ({ page }) => {
  await page.goto('/');
  await chooseOption(page, 'English→Chinese');
  await typeQuery(page, 'water');
  await expect.poll(async () => (await readRowTexts(findRows(page)))[0]).toBe('水');
});

async function searchAndWait(page, query, firstHanzi) {
  await typeQuery(page, query);
  await expect.poll(async () => (await readRowTexts(findRows(page)))[0]).toBe(firstHanzi);
}

async function scrollResults(page, deltaY) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, deltaY);
  await page.waitForTimeout(300);
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
]) {
  test(`results fill a screen of ${viewport.height} points before any scrolling`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.goto('/');
    await searchAndWait(page, 'shi', '是');
    const lastRow = await findRows(page).last().boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();
    expect(lastRow.y + lastRow.height).toBeGreaterThan(tabBar.y);
  });
}

test('scrolling reaches all 50 results', async ({ page }) => {
  await page.goto('/');
  await searchAndWait(page, 'shi', '是');
  const rowTexts = new Set();
  for (let stepIndex = 0; stepIndex < 12; stepIndex++) {
    for (const text of await findRows(page).allTextContents()) rowTexts.add(text);
    await scrollResults(page, 400);
  }
  expect(rowTexts.size).toBe(50);
});

test('a short result shows none of the rows of earlier searches', async ({ page }) => {
  await page.goto('/');
  await searchAndWait(page, 'shi', '是');
  await searchAndWait(page, 'water', '水');
  await searchAndWait(page, '图书馆', '图书馆');
  await expect(findRows(page).filter({ hasNotText: '图书馆' })).toHaveCount(0);
});

test('a search after a scrolled one starts at the top', async ({ page }) => {
  await page.goto('/');
  await searchAndWait(page, 'shi', '是');
  await scrollResults(page, 1500);
  await searchAndWait(page, '图书馆', '图书馆');
  await searchAndWait(page, 'water', '水');
  await expect(findRows(page).first()).toBeInViewport({ ratio: 1 });
});

test('the rows of the previous search cannot take the keyboard focus', async ({ page }) => {
  await page.goto('/');
  await searchAndWait(page, '图书馆', '图书馆');
  await expect(page.getByLabel('Play 你好')).toHaveCSS('visibility', 'hidden');
});

test('Share opens the share sheet with hanzi, Pinyin and the first sense @check-12', async ({
  page,
}) => {
  await page.addInitScript(
    () => (navigator.share = async ({ text }) => void (window.sharedText = text)),
  );
  await openEntry(page, '水:shui3');
  await pressButton(page, 'Share');
  expect(await page.evaluate(() => window.sharedText)).toBe(SHARE_TEXT);
});

test('without a share sheet, Share copies the text and says so', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await openEntry(page, '水:shui3');
  await pressButton(page, 'Share');
  await expect(findText(page, 'Copied to the clipboard')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(SHARE_TEXT);
});

test('Slow plays at 0.75× with the pitch kept', async ({ page }) => {
  await openEntry(page, '水:shui3');
  await pressButton(page, 'Slow');
  await expectPlayback(page, { rate: 0.75, preservesPitch: true });
});

test('an entry is logged as a lookup only after 1 s', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await expect(findText(page, 'Try these')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (const [rowName, durationMs] of [
    [/^你好/, 900],
    [/^茶/, 1100],
  ]) {
    await pressButton(page, rowName);
    await expect(findButton(page, 'Slow')).toBeVisible();
    await page.clock.runFor(durationMs);
    await pressButton(page, 'Back');
    await page.clock.runFor(200);
  }
  await page.clock.resume();
  await expect(findText(page, 'Recent lookups')).toBeVisible();
  expect(await readRowTexts(findRows(page))).toEqual(['茶']);
});

test('a reopened entry draws its card before its examples', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, /^茶/);
  await expect(findText(page, 'Examples')).toBeVisible();
  await pressButton(page, 'Back');
  await page.evaluate(() =>
    new MutationObserver(() => {
      if (document.querySelector('[data-testid="headword"]'))
        window.firstCommitText ??= document.body.textContent;
    }).observe(document.body, { childList: true, subtree: true }),
  );
  await pressButton(page, /^茶/);
  await expect(findText(page, 'Examples')).toBeVisible();
  expect(await page.evaluate('firstCommitText')).not.toContain('Examples');
});

test('the lookup history can be cleared', async ({ page }) => {
  await openEntry(page, '水:shui3');
  await expect(findText(page, 'Examples')).toBeVisible();
  await page.waitForTimeout(1500);
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await pressButton(page, 'Clear lookup history');
  await pressButton(page, 'Clear');
  await expect(findText(page, 'No lookups yet')).toBeVisible();
});

test('the tone style survives a reload', async ({ page }) => {
  await page.goto('/settings');
  await chooseOption(page, /^Digits/);
  await page.goto('/');
  await expect(findText(page, 'ni3hao3')).toBeVisible();
});
