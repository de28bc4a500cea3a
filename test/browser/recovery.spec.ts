import {
  buyFullEdition,
  findByTestId,
  findText,
  importLists,
  nameList,
  openEntry,
  pressButton,
} from './support/actions';
import { damagePackFile } from './support/damagePackFile';
import { expect, test } from './support/fixtures';

const FULL_SEARCH_COUNT = /^Searching \d+,\d+ entries$/;

test('a second tab gets a plain message', async ({ page, context }) => {
  await page.goto('/');
  await expect(findText(page, 'Try these')).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(findText(secondPage, 'Tingshuo is open in another tab')).toBeVisible();
  await page.close();
  await pressButton(secondPage, 'Reload');
  await expect(findText(secondPage, 'Try these')).toBeVisible();
});

test('a launch slower than the lock timeout is not taken for a second tab', async ({ page }) => {
  await page.addInitScript(() => (AbortSignal.timeout = () => AbortSignal.abort()));
  await page.goto('/');
  await expect(findText(page, 'Try these')).toBeVisible();
});

test('with the storage full, a failed save is shown and the typed name is kept', async ({
  page,
  context,
  baseURL,
}) => {
  await importLists(page, ['//Food', '米饭']);
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await page.reload();
  await pressButton(page, 'New list');
  await nameList(page, 'Drinks');
  await expect(findText(page, /^Couldn't save/)).toBeVisible();

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await pressButton(page, 'Create');
  await expect(findByTestId(page, 'list-row')).toHaveCount(2);
});

for (const [damage, fileName, sizeFraction] of [
  ['truncated pack', 'audio-01.pack', 0.5],
  ['garbled search index', 'search-keys.pack', 1],
]) {
  test(`a ${damage} falls back to the free edition and offers a new download`, async ({ page }) => {
    await buyFullEdition(page);
    await damagePackFile(page, fileName, sizeFraction);
    await page.reload();
    await expect(findText(page, /^Searching 300 entries/)).toBeVisible();
    await pressButton(page, 'Retry');
    await expect(findText(page, FULL_SEARCH_COUNT)).toBeVisible({ timeout: 120_000 });
  });
}

test.describe('the recovery screen of a garbled entry', () => {
  test.use({ expectedErrorPattern: /DamagedPackError/ });

  test.beforeEach(async ({ page }) => {
    await buyFullEdition(page);
    await damagePackFile(page, 'details.pack', 1);
    await openEntry(page, '图书馆:tu2shu1guan3');
  });

  test('keeps the pack when the backend is unreachable', async ({ page }) => {
    await page.route('**/packs/**', (route) => route.fulfill({ body: '<h1>Hotel Wi-Fi</h1>' }));
    await pressButton(page, 'Download again');
    await expect(findText(page, "You're offline; try again when connected.")).toBeVisible();
    await pressButton(page, 'Not now');
    await expect(findText(page, FULL_SEARCH_COUNT)).toBeVisible();
  });

  test('closes after a successful Retry', async ({ page, context }) => {
    await expect(findText(page, 'The full edition is damaged')).toBeVisible();
    await context.setOffline(true);
    await pressButton(page, 'Download again');
    await expect(findText(page, /^You're offline/)).toBeVisible();
    await context.setOffline(false);
    await pressButton(page, 'Retry');
    await expect(findText(page, FULL_SEARCH_COUNT)).toBeVisible({ timeout: 120_000 });
  });

  test('replaces the pack', async ({ page }) => {
    await pressButton(page, 'Download again');
    await expect(findText(page, FULL_SEARCH_COUNT)).toBeVisible({ timeout: 120_000 });
    await openEntry(page, '图书馆:tu2shu1guan3');
    await expect(findText(page, 'Characters')).toBeVisible();
  });
});
