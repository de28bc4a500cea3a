import { screen } from '@testing-library/react-native';

import { pressLabel, pressText, renderApp } from '../support/renderApp';

async function openSettings() {
  const app = await renderApp();
  await pressLabel('Settings');
  return app;
}

test('Restore in Settings says when there is no purchase', async () => {
  await openSettings();
  await pressText('Restore purchase');
  expect(await screen.findByText('No purchase found.')).toBeVisible();
});

test.each([
  ['isRefusing', 'No purchase found.'],
  ['isFailing', "You're offline; try again when connected."],
])('buying while the backend %s shows "%s"', async (backendSwitch, expected) => {
  const { backend } = await openSettings();
  backend[backendSwitch] = true;
  await pressText('Upgrade');
  await pressText('Buy for €8.49');
  expect(await screen.findByText(expected)).toBeVisible();
});

test('an owner with a paused download sees Retry in the banner and no offer', async () => {
  const { backend } = await openSettings();
  backend.captivePortalPath = '/packs';
  for (const text of ['Upgrade', 'Buy for €8.49', 'Keep browsing']) await pressText(text);
  expect(await screen.findByTestId('download-banner')).toHaveTextContent(/Retry/);
  expect(screen.queryByText('Upgrade')).toBeNull();
});
