import { runTaskInSlices } from './task';

afterEach(() => jest.restoreAllMocks());

test('lets a timer run between the slices of a long task', async () => {
  const events = [];
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => timeMs);
  function* createTask() {
    setTimeout(() => events.push('timer'), 0);
    timeMs += 100;
    yield;
    events.push('second slice');
  }
  await runTaskInSlices(createTask());
  expect(events).toEqual(['timer', 'second slice']);
});
