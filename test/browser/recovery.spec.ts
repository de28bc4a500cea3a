import {
  buyFullEdition,
  findByTestId,
  findText,
  importLists,
  nameList,
  openEntry,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

/** Overwrites a file of the installed pack with zeros, keeping this fraction of its size. */
function damagePackFile(page, fileName, sizeFraction) {
  return page.evaluate(
    async ([name, fraction]) => {
      const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('local');
      const [pack] = await Array.fromAsync((await root.getDirectoryHandle('packs')).values());
      const handle = await pack.getFileHandle(name);
      const { size } = await handle.getFile();
      const stream = await handle.createWritable();
      await stream.write(new Uint8Array(Math.floor(size * fraction)));
      await stream.close();
    },
    [fileName, sizeFraction],
  );
}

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

test('a truncated pack falls back to the free edition and offers a new download', async ({
  page,
}) => {
  await buyFullEdition(page);
  await damagePackFile(page, 'audio-01.pack', 0.5);
  await page.reload();
  await expect(findText(page, /^Searching 300 entries/)).toBeVisible();
  await pressButton(page, 'Retry');
  await expect(findText(page, /^Searching [\d,]{6} entries$/)).toBeVisible({ timeout: 120_000 });
});

test.describe(() => {
  test.use({ expectedErrorPattern: /DamagedPackError/ });

  test('a garbled pack is kept while there is no connection to replace it', async ({
    page,
    context,
  }) => {
    await buyFullEdition(page);
    await damagePackFile(page, 'details.pack', 1);
    await openEntry(page, '图书馆:tu2shu1guan3');
    await expect(findText(page, 'The full edition is damaged')).toBeVisible();
    await context.setOffline(true);
    await pressButton(page, 'Download again');
    await expect(findText(page, "You're offline; try again when connected.")).toBeVisible();
    await page.route('**/*.zip', (route) => route.abort());
    await context.setOffline(false);
    await page.goto('/');
    await expect(findText(page, /^Searching \d+,\d+ entries$/)).toBeVisible();
  });

  test('a garbled pack shows the recovery screen, which downloads it again', async ({ page }) => {
    await buyFullEdition(page);
    await damagePackFile(page, 'details.pack', 1);
    await openEntry(page, '图书馆:tu2shu1guan3');
    await pressButton(page, 'Download again');
    await expect(findText(page, 'Characters')).toBeVisible({ timeout: 120_000 });
  });
});
