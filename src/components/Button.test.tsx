import { render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('an enabled button says so explicitly, since Android ignores a removed `disabled`', () => {
  render(<Button label="Next" />);
  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
});

test('a button that can be busy has a label, since Android would otherwise name it "busy"', () => {
  render(<Button label="Buy" isBusy />);
  expect(screen.getByLabelText('Buy')).toBeBusy();
});
