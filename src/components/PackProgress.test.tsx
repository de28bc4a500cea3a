import { render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { UpgradeContext } from '@/src/features/upgrade/useUpgrade';

import { PackProgress } from './PackProgress';

test.each([
  ['absent', 'Preparing your download…'],
  ['verifying', 'Checking the download…'],
])('the pack state %s shows "%s"', (state, expectedText) => {
  render(
    <UpgradeContext value={createStore(() => ({ pack: { state } }))}>
      <PackProgress />
    </UpgradeContext>,
  );
  expect(screen.getByText(expectedText)).toBeVisible();
});
