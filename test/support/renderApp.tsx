import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/app/App';
import { insertList } from '@/src/features/lists/listStorage';

import { createFakeBilling, createTestDevice } from './testDevice';
import { createFakeBackend } from '../fakeBackend';

export const FOOD_IDS = ['水:shui3', '茶:cha2', '米饭:mi3fan4'];

/** Renders the whole app on a test device and waits for the Search tab. */
export async function renderApp({
  device = createTestDevice(),
  billing = createFakeBilling(),
  backend = createFakeBackend(),
} = {}) {
  render(<App device={device} billing={billing} backend={backend.client} />);
  await screen.findByText(/Try these|Recent lookups/);
  return { device, billing, backend };
}

export async function createDeviceWithList(entryIds = FOOD_IDS) {
  const device = createTestDevice();
  await device.database.transact((transaction) =>
    insertList(transaction, { id: 'food', name: 'Food', entryIds }, 0),
  );
  return device;
}

function pressElement(element) {
  return act(async () => void fireEvent.press(element, { nativeEvent: {} }));
}

export async function pressText(text) {
  await pressElement((await screen.findAllByText(text)).at(-1));
}

export async function pressLabel(label) {
  await pressElement((await screen.findAllByLabelText(label)).at(-1));
}

export async function openEntry(query, visibleText) {
  fireEvent.changeText(screen.getByLabelText('Search the dictionary'), query);
  await screen.findByLabelText('Clear search');
  await waitFor(() => expect(screen.queryByText('Try these')).toBeNull());
  fireEvent.press((await screen.findAllByText(visibleText))[0]);
}

export async function openFoodList(entryIds = FOOD_IDS) {
  const { device } = await renderApp({ device: await createDeviceWithList(entryIds) });
  await pressText('Lists');
  await pressText('Food');
  return device;
}

export function setAppState(state) {
  AppState.currentState = state;
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}
