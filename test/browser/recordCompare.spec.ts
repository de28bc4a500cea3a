import { hasRealRecordings } from '@/content/src/sources/sourceDirectory';

import {
  buyFullEdition,
  expectPlayback,
  findButton,
  findByTestId,
  findText,
  openEntry,
  pressButton,
  recordTake,
} from './support/actions';
import { feedHumming, feedSilence, feedSpeech, test } from './support/fakeMicrophone';
import { expect } from './support/fixtures';

async function openComparison(page, entryId) {
  await openEntry(page, entryId);
  await pressButton(page, /^Record & Compare/);
}

test('a denied microphone is explained, and once granted a 3 s take saves and plays @check-11', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openComparison(page, '你好:ni3hao3');
  await expect(findText(page, /needs the microphone to record your voice/)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open settings' })).toBeVisible();

  await feedSpeech('你好');
  await context.grantPermissions(['microphone']);
  await pressButton(page, 'Check again');
  await recordTake(page, 3);
  await page.reload();
  await pressButton(page, 'Play mine');
  await expectPlayback(page, { kind: 'audio/wav' });
});

test.describe('with the microphone granted', () => {
  test.use({ permissions: ['microphone'] });

  test('the screen tells mā from mà', async ({ page }) => {
    test.skip(!hasRealRecordings() && !process.env.CI, 'The native recordings are unavailable');
    await buyFullEdition(page);
    await openComparison(page, '妈:ma1');
    await feedSpeech('妈');
    await recordTake(page, 3);
    await expect(findByTestId(page, 'verdict')).toContainText('Matches');
    await feedSpeech('骂');
    await recordTake(page, 3);
    await expect(findText(page, /妈 sounded like tone 4/)).toBeVisible();
  });

  test('a take with an extra syllable earns no verdict', async ({ page }) => {
    test.skip(!hasRealRecordings() && !process.env.CI, 'The native recordings are unavailable');
    await feedSpeech('老师');
    await openComparison(page, '十:shi2');
    await recordTake(page, 3);
    await expect(findText(page, /didn't sound like this one syllable/)).toBeVisible();
  });

  test('humming earns no verdict', async ({ page }) => {
    await feedHumming();
    await openComparison(page, '十:shi2');
    await recordTake(page, 3);
    await expect(findText(page, /more like a hum than a word/)).toBeVisible();
  });

  test('a new take scrolls its chart into view', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await feedSpeech('水');
    await openComparison(page, '水:shui3');
    await findText(page, /This judges tones/).scrollIntoViewIfNeeded();
    await recordTake(page, 3);
    await expect(page.getByRole('img', { name: /^Pitch chart/ })).toBeInViewport({ ratio: 1 });
  });

  test('a double tap on the bin deletes one take', async ({ page }) => {
    await feedSpeech('水');
    await openComparison(page, '水:shui3');
    await recordTake(page, 2.5);
    await recordTake(page, 2.5);
    await findButton(page, 'Delete take 2').dblclick({ delay: 60 });
    await expect(findButton(page, 'Delete take 2')).toBeHidden();
    await page.reload();
    await expect(page.getByRole('radio', { name: /^Take/ })).toHaveCount(1);
  });

  test('a silent take is not saved', async ({ page }) => {
    await feedSilence();
    await openComparison(page, '水:shui3');
    await recordTake(page, 1);
    await expect(findText(page, /We didn't hear a voice/)).toBeVisible();
    await expect(findButton(page, 'Play mine')).toBeDisabled();
  });

  test('a brief tap asks to keep holding', async ({ page }) => {
    await feedSilence();
    await openComparison(page, '水:shui3');
    await pressButton(page, 'Hold to record');
    await expect(findText(page, /Keep holding/)).toBeVisible();
  });

  test('a screen reader starts and stops a take without holding', async ({ page }) => {
    await feedSpeech('水');
    await openComparison(page, '水:shui3');
    await expect(findText(page, 'No take yet')).toBeVisible();
    await findButton(page, 'Hold to record').dispatchEvent('click');
    await expect(findButton(page, 'Stop recording')).toContainText(/[3-9]\.\d s/);
    await findButton(page, 'Stop recording').dispatchEvent('click');
    await expect(page.getByRole('radio', { name: 'Take 1' })).toBeChecked();
  });
});
