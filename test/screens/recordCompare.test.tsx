import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createNoiseBurst, createSilence, createSyllable } from '../support/fakeAudio';
import { pressLabel, pressText, renderApp, setAppState } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

/** Opens Record & Compare for 茶 chá. */
async function openComparison(permission = 'granted') {
  const device = createTestDevice();
  device.microphone.permission = permission;
  await renderApp({ device });
  await pressText(/^tea/);
  await pressText('Record & Compare');
  await screen.findByText('No take yet');
  return device;
}

async function holdAndRelease(
  { microphone },
  audio,
  [startEvent, stopEvent] = ['pressIn', 'pressOut'],
) {
  fireEvent(await screen.findByLabelText('Hold to record'), startEvent);
  await act(async () => microphone.emitAudio(audio));
  fireEvent(screen.getByLabelText('Stop recording'), stopEvent);
  await act(async () => microphone.emitAudio(createSilence(0.1)));
}

async function recordTake(device, audio, eventNames) {
  await holdAndRelease(device, audio, eventNames);
  await screen.findByLabelText('Hold to record');
}

test('a rising take matches a second tone', async () => {
  await recordTake(await openComparison(), createSyllable(2, 130));
  expect(await screen.findByText('Matches')).toBeVisible();
});

test('a falling take is heard as tone 4, with a hint', async () => {
  await recordTake(await openComparison(), createSyllable(4));
  expect(
    await screen.findByText(/sounded like tone 4, not tone 2. Start in the middle/),
  ).toBeVisible();
});

test.each(['accessibilityTap', 'press'])(
  'a screen reader records with %s alone',
  async (eventName) => {
    await recordTake(await openComparison(), createSyllable(2), [eventName, eventName]);
    expect(await screen.findByLabelText('Take 1')).toBeVisible();
  },
);

test('Play both plays the native clip and then the take', async () => {
  const device = await openComparison();
  await recordTake(device, createSyllable(2));
  await pressText('Play both');
  await waitFor(() => expect(device.audioOutput.isSounding).toBe(true));
  await act(async () => device.audioOutput.emitEvent('finished'));
  expect(device.audioOutput.playedSounds).toMatchObject([{ format: 'mp3' }, { format: 'wav' }]);
});

test('a silent take does not show the verdict of the take before it', async () => {
  const device = await openComparison();
  await recordTake(device, createSyllable(2));
  await screen.findByText('Matches');
  await recordTake(device, createSilence(1));
  await screen.findByText(/We didn't hear a voice/);
  expect(screen.queryByText('Matches')).toBeNull();
});

test('noise does not push out one of five takes', async () => {
  const device = await openComparison();
  for (let takeIndex = 0; takeIndex < 5; takeIndex++) await recordTake(device, createSyllable(2));
  const storedPaths = device.files.listPaths('recordings');
  await recordTake(device, createNoiseBurst());
  await screen.findByText(/that take wasn't saved/);
  expect(device.files.listPaths('recordings')).toEqual(storedPaths);
});

test('a full disk is reported', async () => {
  const device = await openComparison();
  device.files.capacityBytes = 0;
  await recordTake(device, createSyllable(2));
  expect(await screen.findByText(/Couldn't save that take/)).toBeVisible();
});

test('the verdict shows while the take is still being stored', async () => {
  const device = await openComparison();
  device.files.writeBytes = () => new Promise(() => {});
  await holdAndRelease(device, createSyllable(2));
  expect(await screen.findByText('Matches')).toBeVisible();
});

test('the previous take cannot be deleted while the new verdict shows in its place', async () => {
  const device = await openComparison();
  await recordTake(device, createSyllable(2));
  device.files.writeBytes = () => new Promise(() => {});
  await holdAndRelease(device, createSyllable(4));
  await screen.findByLabelText('Saving…');
  expect(screen.getByLabelText('Delete take 1')).toBeDisabled();
});

test('a take that cannot be stored leaves no verdict', async () => {
  const device = await openComparison();
  device.files.capacityBytes = 0;
  await recordTake(device, createSyllable(2));
  expect(screen.queryByText('Matches')).toBeNull();
});

test.each([
  ['a call', () => setAppState('inactive')],
  ['leaving the screen', () => pressLabel('Back')],
])('%s closes the microphone', async (_name, interruptTake) => {
  const { microphone } = await openComparison();
  fireEvent(screen.getByLabelText('Hold to record'), 'pressIn');
  await waitFor(() => expect(microphone.isOpen).toBe(true));
  await interruptTake();
  await waitFor(() => expect(microphone.isOpen).toBe(false));
});

test('a denied microphone links to the system settings', async () => {
  const { microphone } = await openComparison('denied');
  await pressText('Open settings');
  expect(microphone.openSettings).toHaveBeenCalled();
});

test('the permission is checked again on return', async () => {
  const { microphone } = await openComparison('denied');
  await setAppState('background');
  microphone.permission = 'granted';
  await setAppState('active');
  expect(await screen.findByLabelText('Hold to record')).toBeVisible();
});

test('"Delete my recordings" removes the files', async () => {
  const device = await openComparison();
  await recordTake(device, createSyllable(2));
  for (const label of ['Back', 'Back', 'Settings']) await pressLabel(label);
  await pressText('Delete my recordings');
  await pressText('Delete');
  await screen.findByText('Your recordings were deleted.');
  expect(device.files.listPaths('recordings')).toEqual([]);
});

test('playback is disabled while recording, so that it cannot discard the take', async () => {
  await recordTake(await openComparison(), createSyllable(2));
  fireEvent(await screen.findByLabelText('Hold to record'), 'pressIn');
  await screen.findByLabelText('Stop recording');
  for (const label of ['Play native', 'Play mine', 'Take 1'])
    expect(screen.getByLabelText(label)).toBeDisabled();
  expect(screen.getByText('Play both')).toBeDisabled();
});
