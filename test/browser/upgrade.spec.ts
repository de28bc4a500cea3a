import {
  buyFullEdition,
  expectPlayback,
  findByTestId,
  findText,
  openEntry,
  pressButton,
  typeQuery,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('offline, audio plays and Upgrade shows the offline message @check-04', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(findText(page, 'Try these')).toBeVisible();
  await context.setOffline(true);
  await typeQuery(page, 'passport');
  await pressButton(page, '护照 hùzhào passport');
  await pressButton(page, 'Play');
  await expectPlayback(page);

  for (const name of ['Back', 'Settings', 'Upgrade', /^Buy/]) await pressButton(page, name);
  await expect(findText(page, "You're offline; try again when connected.")).toBeVisible();
});

test('a purchase installs the pack, and Search counts over 12,000 entries @check-05', async ({
  page,
}) => {
  await buyFullEdition(page);
  const countText = await findText(page, /^Searching [\d,]+ entries$/).textContent();
  expect(Number(countText.replace(/\D/g, ''))).toBeGreaterThan(12_000);
});

test.describe('when the server goes away', () => {
  test.use({ expectedErrorPattern: /ERR_CONNECTION_REFUSED/ });

  test('a full-edition word still plays after a reload', async ({ page, baseURL }) => {
    await buyFullEdition(page);
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => route.abort('connectionrefused'),
    );
    await openEntry(page, '图书馆:tu2shu1guan3');
    await pressButton(page, 'Play');
    await expectPlayback(page);
  });

  test('Retry resumes the download, and the open entry unlocks without a restart', async ({
    page,
  }) => {
    const ranges = [];
    await page.route('**/*.zip', (route) => {
      ranges.push(route.request().headers().range);
      return ranges.length === 3 ? route.abort('connectionrefused') : route.continue();
    });
    await openEntry(page, '图书馆:tu2shu1guan3');
    for (const name of ['Upgrade', /^Buy/, 'Keep browsing']) await pressButton(page, name);
    await pressButton(findByTestId(page, 'download-banner'), 'Retry');
    await expect(findText(page, 'library')).toBeVisible({ timeout: 120_000 });
    expect(ranges[3]).toBe(ranges[2]);
  });
});
