import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { DeferredUnmount } from './DeferredUnmount';

function createTree(hasContent, onCommit = () => {}) {
  return (
    <Profiler id="root" onRender={onCommit}>
      <DeferredUnmount>{hasContent && <Text>Content</Text>}</DeferredUnmount>
    </Profiler>
  );
}

function getContentState() {
  if (screen.queryByText('Content')) return 'visible';
  return screen.queryByText('Content', { includeHiddenElements: true }) ? 'hidden' : 'unmounted';
}

test.each([
  ['new children show in the first commit', true, ['visible', 'visible']],
  ['removed children are hidden first and unmounted next', false, ['hidden', 'unmounted']],
])('%s', (_name, hasContent, expectedStates) => {
  const states = [];
  render(createTree(!hasContent));
  screen.rerender(createTree(hasContent, () => states.push(getContentState())));
  expect(states).toEqual(expectedStates);
});
