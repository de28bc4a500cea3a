import { fireEvent, render, screen } from '@testing-library/react-native';

import { darkColors, lightColors } from '@/src/theme/colors';
import { ColorsContext } from '@/src/theme/useColors';

import { ListNameDialog } from './ListNameDialog';

const createDialog = (colors) => (
  <ColorsContext value={colors}>
    <ListNameDialog title="Rename list" confirmLabel="Save" initialName="Food" />
  </ColorsContext>
);

beforeEach(() => {
  render(createDialog(lightColors));
  fireEvent.changeText(screen.getByLabelText('List name'), 'Food and drink');
});

test('typing leaves `defaultValue` unchanged, so a Pinyin keyboard can compose', () => {
  expect(screen.getByLabelText('List name')).toHaveProp('defaultValue', 'Food');
});

test('a change of theme moves the typed text into `defaultValue`', () => {
  screen.rerender(createDialog(darkColors));
  expect(screen.getByLabelText('List name')).toHaveProp('defaultValue', 'Food and drink');
});
