import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { insertList, readListEntryIds } from '@/src/features/lists/listStorage';

import {
  createDeviceWithList,
  FOOD_IDS,
  openFoodList,
  pressLabel,
  pressText,
  renderApp,
} from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

describe('Lists', () => {
  test('a name is checked on save', async () => {
    await renderApp();
    await pressText('Lists');
    await pressText('New list');
    fireEvent.changeText(screen.getByLabelText('List name'), 'x'.repeat(41));
    await pressText('Create');
    expect(await screen.findByText('Use 40 characters or fewer.')).toBeVisible();
  });

  test('a ready-made list is added in one tap', async () => {
    const { device } = await renderApp();
    await pressText('Lists');
    await pressText('First words');
    await screen.findByLabelText('Options for First words');
    expect(await readListEntryIds(device.database)).toHaveLength(30);
  });

  test('other entries in a ready-made list do not hide that its own are missing', async () => {
    const device = createTestDevice();
    const entryIds = Array.from({ length: 30 }, (_, index) => `词${index}:ci2`);
    await device.database.transact((transaction) =>
      insertList(
        transaction,
        { id: 'first', name: 'Mine', entryIds, readyMadeId: 'first-words' },
        0,
      ),
    );
    await renderApp({ device });
    await pressText('Lists');
    await pressText('Ready-made');
    expect(await screen.findByText('Add the missing entries to “Mine”')).toBeVisible();
  });

  test('a file over 5 MB is refused without being read', async () => {
    const { device } = await renderApp();
    const readText = jest.fn();
    device.pickTextFile.mockResolvedValue({ name: 'words.txt', size: 6_000_000, readText });
    for (const text of ['Lists', 'Import', 'Choose a file']) await pressText(text);
    expect(await screen.findByText(/over the 5 MB limit/)).toBeVisible();
    expect(readText).not.toHaveBeenCalled();
  });

  test('a checkbox in the Add to list sheet adds the entry', async () => {
    await renderApp({ device: await createDeviceWithList() });
    for (const text of ['Hello', 'Add to list', 'Food']) await pressText(text);
    expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/4 entries/);
  });
});

describe('List Detail', () => {
  test('an empty list says how to fill it', async () => {
    await openFoodList([]);
    expect(await screen.findByText('Add words from any entry.')).toBeVisible();
  });

  test('a mostly locked list says how much of it is unlocked', async () => {
    await openFoodList(['图书馆:tu2shu1guan3', '西安:xi1an1', '水:shui3']);
    expect(await screen.findByText('1 of 3 entries unlocked')).toBeVisible();
  });

  test('an entry can be moved without dragging', async () => {
    const { database } = await openFoodList();
    await pressLabel('Move 水');
    await pressText('Move down');
    await screen.findByText('Position 2 of 3');
    await waitFor(async () =>
      expect(await readListEntryIds(database)).toEqual(['茶:cha2', '水:shui3', '米饭:mi3fan4']),
    );
  });

  test('an entry can be moved to the top', async () => {
    const { database } = await openFoodList();
    await pressLabel('Move 米饭');
    await pressText('To top');
    await waitFor(async () =>
      expect(await readListEntryIds(database)).toEqual(['米饭:mi3fan4', '水:shui3', '茶:cha2']),
    );
  });

  test('Undo brings a removed entry back', async () => {
    const { database } = await openFoodList();
    await pressLabel('Move 茶');
    await pressText('Remove from list');
    await pressText('Undo');
    await screen.findByLabelText('Move 茶');
    expect(await readListEntryIds(database)).toEqual(FOOD_IDS);
  });

  test('deleting the list returns to the Lists tab', async () => {
    await openFoodList();
    await pressLabel('List options');
    await pressText('Delete list');
    await pressText('Delete');
    expect(await screen.findByText('No lists yet')).toBeVisible();
  });
});

describe('List Detail filter', () => {
  const FILLER_IDS = Array.from({ length: 28 }, (_, index) => `词${index}:ci2`);
  const LONG_LIST_IDS = [...FILLER_IDS, ...FOOD_IDS];

  async function openFilteredList(query) {
    const device = await openFoodList(LONG_LIST_IDS);
    fireEvent.changeText(await screen.findByLabelText('Search this list'), query);
    return device;
  }

  function emitKeyboardEvent(eventName) {
    act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 280 } }));
  }

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('a list of 30 entries has no filter', async () => {
    await openFoodList(LONG_LIST_IDS.slice(1));
    await screen.findByText(/^30 entries · drag/);
    expect(screen.queryByLabelText('Search this list')).toBeNull();
  });

  test('only the matches are shown', async () => {
    await openFilteredList('tea');
    await screen.findByText('1 of 31 entries');
    expect(screen.getByTestId('entry-row')).toHaveTextContent(/茶/);
  });

  test('a query without matches shows the empty state', async () => {
    await openFilteredList('library');
    expect(await screen.findByText('No matches in this list')).toBeVisible();
  });

  test('clearing the query shows the whole list', async () => {
    await openFilteredList('tea');
    await pressLabel('Clear search');
    expect(await screen.findByLabelText('Move 词0')).toBeVisible();
  });

  test('the keyboard hides the action tiles', async () => {
    await openFoodList(LONG_LIST_IDS);
    await screen.findByText('Play list');
    emitKeyboardEvent('keyboardDidShow');
    expect(screen.queryByText('Play list')).toBeNull();
  });

  test('a match has no drag handle', async () => {
    await openFilteredList('tea');
    await screen.findByLabelText('Options for 茶');
    expect(screen.queryByLabelText('Move 茶')).toBeNull();
  });

  test('a match moves within the whole list', async () => {
    const { database } = await openFilteredList('tea');
    await pressLabel('Options for 茶');
    await pressText('Move up');
    const expected = [...FILLER_IDS, '茶:cha2', '水:shui3', '米饭:mi3fan4'];
    await waitFor(async () => expect(await readListEntryIds(database)).toEqual(expected));
  });

  test('removing a match keeps the hidden entries', async () => {
    const { database } = await openFilteredList('tea');
    await pressLabel('Options for 茶');
    await pressText('Remove from list');
    await screen.findByText('Undo');
    expect(await readListEntryIds(database)).toEqual([...FILLER_IDS, '水:shui3', '米饭:mi3fan4']);
  });

  test('the field stays when a removal shortens the list to 30 entries', async () => {
    await openFilteredList('tea');
    await pressLabel('Options for 茶');
    await pressText('Remove from list');
    await screen.findByText('No matches in this list');
    expect(screen.getByLabelText('Search this list')).toBeVisible();
  });
});

describe('Player', () => {
  async function playAndMinimize(audioOutput) {
    await pressText('Play list');
    await waitFor(() => expect(audioOutput.isSounding).toBe(true));
    await pressLabel('Minimize');
  }

  test('Next shows the following entry', async () => {
    await openFoodList();
    await pressText('Play list');
    await pressLabel('Next');
    expect(await screen.findByTestId('headword')).toHaveTextContent('茶');
  });

  test('Play list carries on with the list that is open', async () => {
    await openFoodList();
    await pressText('Play list');
    for (const label of ['Next', 'Minimize', 'Pause list']) await pressLabel(label);
    await pressText('Play list');
    expect(await screen.findByTestId('headword')).toHaveTextContent('茶');
  });

  test.each([
    ['a paused list carries on', 'Pause list', '茶'],
    ['a stopped list starts again', 'Stop list', '水'],
  ])('after a relaunch, %s', async (_, buttonLabel, expectedHanzi) => {
    const device = await openFoodList();
    await pressText('Play list');
    for (const label of ['Next', 'Minimize', buttonLabel]) await pressLabel(label);
    screen.unmount();
    await renderApp({ device: { ...device } });
    for (const text of ['Lists', 'Food', 'Play list']) await pressText(text);
    expect(await screen.findByTestId('headword')).toHaveTextContent(expectedHanzi);
  });

  test('"Play from here" starts at that entry', async () => {
    await openFoodList();
    await pressLabel('Move 米饭');
    await pressText('Play from here');
    expect(await screen.findByTestId('headword')).toHaveTextContent('米饭');
  });

  test('starting a study session pauses the list', async () => {
    const { audioOutput } = await openFoodList();
    await playAndMinimize(audioOutput);
    await pressText('Flashcards');
    await pressText('Flashcards Simple');
    expect(audioOutput.isSounding).toBe(false);
  });

  test('an entry that is removed from the list leaves the playlist', async () => {
    await openFoodList();
    await pressText('Play list');
    await pressLabel('Minimize');
    await pressLabel('Move 茶');
    await pressText('Remove from list');
    expect(await screen.findByText('1 of 2 · Food')).toBeVisible();
  });

  test('deleting the list stops it', async () => {
    const { audioOutput } = await openFoodList();
    await playAndMinimize(audioOutput);
    await pressLabel('List options');
    await pressText('Delete list');
    await pressText('Delete');
    await waitFor(() => expect(audioOutput.isSounding).toBe(false));
  });

  test('the mini player keeps control after the Player is left', async () => {
    const { audioOutput } = await openFoodList();
    await playAndMinimize(audioOutput);
    await pressLabel('Pause list');
    expect(audioOutput.isSounding).toBe(false);
  });
});
