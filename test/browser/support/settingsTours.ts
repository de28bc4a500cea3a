import { expect } from '@playwright/test';

import { findButton, findText, openEntry, pressButton } from './actions';
import { damagePackFile } from './damagePackFile';

export const SETTINGS_TOURS = {
  async upgrade(page, visit) {
    await page.goto('/lists');
    await pressButton(page, /^HSK 1/);
    await expect(findButton(page, 'Options for HSK 1')).toBeVisible();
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
    await page.goto('/lists');
    await pressButton(page, /^HSK 1/);
    await expect(findButton(page, /^Complete this list/)).toBeVisible();
    await visit('incomplete-list');

    await damagePackFile(page, 'details.pack', 1);
    await openEntry(page, '图书馆:tu2shu1guan3');
    await expect(findButton(page, 'Not now')).toBeVisible();
    await visit('damaged');
    await page.route('**/*.zip', () => {});
    await pressButton(page, 'Download again');
    await visit('damaged-downloading');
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
