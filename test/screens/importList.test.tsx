import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readListEntryIds } from '@/src/features/lists/listStorage';

import { pressText, renderApp } from '../support/renderApp';

async function previewText(text) {
  const { device } = await renderApp();
  await pressText('Lists');
  await pressText('Import');
  fireEvent.changeText(await screen.findByLabelText('Words to import'), text);
  await pressText('Preview');
  return device;
}

test('accepting a reading updates the counts', async () => {
  await previewText('水\n茶 chà\n米饭');
  await pressText('Use chá');
  expect(await screen.findByLabelText('Found: 3')).toBeVisible();
  expect(screen.getByLabelText('Skipped: 0')).toBeVisible();
});

test('an accepted reading is saved', async () => {
  const device = await previewText('水\n茶 chà\n米饭');
  await pressText('Use chá');
  await pressText('Save 3 entries');
  await waitFor(async () => expect(await readListEntryIds(device.database)).toContain('茶:cha2'));
});

test('an ambiguous word is shown with its cause', async () => {
  await previewText('苹果 apple 香蕉');
  expect(await screen.findByText(/Row 1: Shares its row with another word/)).toBeVisible();
});

test('an ambiguous word can be added', async () => {
  await previewText('水 water 茶');
  await pressText('Add 茶 chá');
  expect(await screen.findByLabelText('Found: 2')).toBeVisible();
});

test('the second column of a page is added in one tap', async () => {
  await previewText('水\tshuǐ\t茶\tchá\n米饭\tmǐfàn\t咖啡\tkāfēi');
  await pressText('Add these 2 words too');
  expect(await screen.findByLabelText('Found: 4')).toBeVisible();
});

test.each([
  ['电脑PC', /no words with Latin letters/],
  ['龘龘 dádá 茶 chá', /Add the other words below/],
  ['龘龘龘', /None of these words is in the dictionary/],
  ['茶 chà', /Choose a reading below/],
  ['第1课', /Only headings were found/],
  ['noodles', /Each row needs Chinese characters/],
])('the empty preview of %s gives its cause', async (text, expectedMessage) => {
  await previewText(text);
  expect(await screen.findByText(expectedMessage)).toBeVisible();
});
