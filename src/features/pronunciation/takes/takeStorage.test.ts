import { createSilence } from '@/test/support/fakeAudio';
import { createTestDevice } from '@/test/support/testDevice';

import {
  deleteTakes,
  deleteTakesWithoutFiles,
  readEarlierPitchSummaries,
  readTakes,
  saveTake,
} from './takeStorage';

let device;

const addTake = (id, entryId = '水:shui3') =>
  saveTake(device, { id, entryId, audio: createSilence(1), pitchSummary: { id }, createdAt: 0 });

async function readStoredIds() {
  return {
    rows: (await readTakes(device.database, '水:shui3')).map(({ id }) => id).join(''),
    files: (await device.files.listDirectory('recordings')).map((name) => name[0]).join(''),
  };
}

beforeEach(async () => {
  device = createTestDevice();
  for (const id of 'abcde') await addTake(id);
});

test('a sixth take deletes the oldest, file and row', async () => {
  await addTake('f');
  expect(await readStoredIds()).toEqual({ rows: 'bcdef', files: 'bcdef' });
});

test('the limit applies to each entry separately', async () => {
  await addTake('f', '茶:cha2');
  expect(await readStoredIds()).toEqual({ rows: 'abcde', files: 'abcdef' });
});

test('a full disk pushes no take out', async () => {
  device.files.capacityBytes = 0;
  await expect(addTake('f')).rejects.toThrow('ENOSPC');
  expect(await readStoredIds()).toEqual({ rows: 'abcde', files: 'abcde' });
});

test('one take is deleted, file and row', async () => {
  await deleteTakes(device, { takeId: 'c' });
  expect(await readStoredIds()).toEqual({ rows: 'abde', files: 'abde' });
});

test('deleting all takes forgets the pitch range', async () => {
  await deleteTakes(device, {});
  expect(await readStoredIds()).toEqual({ rows: '', files: '' });
  expect(await readEarlierPitchSummaries(device.database, 'new')).toEqual([]);
});

test('deleting takes also deletes the copies that playback made', async () => {
  await deleteTakes(device, {});
  expect(device.audioOutput.deleteScratchFiles).toHaveBeenCalledWith('wav');
});

test('rows whose files a backup left out are deleted', async () => {
  await device.files.deletePath('recordings/b.wav');
  await deleteTakesWithoutFiles(device);
  expect(await readStoredIds()).toEqual({ rows: 'acde', files: 'acde' });
});

test('a stored take is judged on the takes before it', async () => {
  expect(await readEarlierPitchSummaries(device.database, 'c')).toEqual([{ id: 'a' }, { id: 'b' }]);
});
