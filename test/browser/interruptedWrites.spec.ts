import {
  chooseOption,
  findByTestId,
  findRows,
  findText,
  importLists,
  nameList,
  openEntry,
  openNewList,
  pressButton,
  recordTake,
} from './support/actions';
import { feedSpeech, test } from './support/fakeMicrophone';
import { expect } from './support/fixtures';

test.use({ permissions: ['microphone'] });

const LISTS_QUERY = `
  SELECT name || ':' || (
    SELECT coalesce(group_concat(substr(entry_id, 1, 1), '' ORDER BY position), '')
    FROM list_items WHERE list_id = id
  ) FROM study_lists ORDER BY position`;

const openDrinksList = (page) => openNewList(page, 'Drinks', ['水', '茶']);

/** Returns the first column of every row. */
function queryDatabase(page, sql) {
  return page.evaluate(async (query) => {
    const rows = await globalThis.tingshuoDevice.database.query(query);
    return rows.map((row) => Object.values(row)[0]);
  }, sql);
}

async function pressButtons(page, names) {
  for (const name of names) await pressButton(page, name);
}

async function openRecorder(page) {
  await feedSpeech('水');
  await openEntry(page, '水:shui3');
  await pressButton(page, /^Record & Compare/);
}

async function prepareTake(page) {
  await openRecorder(page);
  await recordTake(page, 2);
  await expect(page.getByRole('radio', { name: 'Take 1' })).toBeChecked();
}

/** `states` holds the result of `sql` before and after the write. */
const WRITES = {
  'creating a list': {
    prepare: (page) => page.goto('/lists').then(() => pressButton(page, 'New list')),
    write: (page) => nameList(page, 'Drinks'),
    sql: LISTS_QUERY,
    states: [[], ['Drinks:']],
  },
  'renaming a list': {
    prepare: openDrinksList,
    write: (page) =>
      pressButtons(page, ['List options', 'Rename']).then(() => nameList(page, 'Tea', 'Save')),
    sql: LISTS_QUERY,
    states: [['Drinks:水茶'], ['Tea:水茶']],
  },
  'deleting a list': {
    prepare: openDrinksList,
    write: (page) => pressButtons(page, ['List options', 'Delete list', 'Delete']),
    sql: LISTS_QUERY,
    states: [['Drinks:水茶'], []],
  },
  'reordering lists': {
    prepare: (page) => importLists(page, ['//Cold', '水', '//Hot', '茶']),
    write: (page) => pressButtons(page, ['Move Cold', 'Move down']),
    sql: LISTS_QUERY,
    states: [
      ['Cold:水', 'Hot:茶'],
      ['Hot:茶', 'Cold:水'],
    ],
  },
  'importing lists': {
    async prepare(page) {
      await page.goto('/import');
      await page.getByLabel('Words to import').fill('//Cold\n水\n//Hot\n茶');
    },
    write: (page) => pressButtons(page, ['Preview', /^Save /]),
    sql: LISTS_QUERY,
    states: [[], ['Cold:水', 'Hot:茶']],
  },
  'adding an entry': {
    async prepare(page) {
      await openDrinksList(page);
      await openEntry(page, '喝:he1');
      await expect.poll(() => queryDatabase(page, 'SELECT count(*) FROM lookups')).toEqual([1]);
      await pressButton(page, 'Add to list');
    },
    write: (page) => page.getByRole('checkbox', { name: 'Drinks' }).click(),
    sql: LISTS_QUERY,
    states: [['Drinks:水茶'], ['Drinks:水茶喝']],
  },
  'moving an entry': {
    prepare: openDrinksList,
    write: (page) => pressButtons(page, ['Move 水', 'Move down']),
    sql: LISTS_QUERY,
    states: [['Drinks:水茶'], ['Drinks:茶水']],
  },
  'removing an entry': {
    prepare: openDrinksList,
    write: (page) => pressButtons(page, ['Move 水', 'Remove from list']),
    sql: LISTS_QUERY,
    states: [['Drinks:水茶'], ['Drinks:茶']],
  },
  'grading a card': {
    async prepare(page) {
      await importLists(page, ['水']);
      await page.goto('/study');
      await pressButton(page, 'Review cards');
    },
    write: (page) => pressButtons(page, ['Show answer', /^Knew it/]),
    sql: 'SELECT box FROM leitner_cards',
    states: [[], [2]],
  },
  'saving a quiz result': {
    prepare: (page) =>
      openNewList(page, 'Drinks', ['水']).then(() => pressButtons(page, ['Quiz', 'Start quiz'])),
    write: (page) => findByTestId(page, 'quiz-choice').first().click(),
    sql: 'SELECT question_count FROM quiz_results',
    states: [[], [1]],
  },
  'logging a lookup': {
    prepare: (page) => page.goto('/').then(() => findRows(page).first().waitFor()),
    write: (page) => pressButton(page, /^茶 /),
    sql: 'SELECT entry_id FROM lookups',
    states: [[], ['茶:cha2']],
  },
  'clearing the lookups': {
    async prepare(page) {
      await openEntry(page, '茶:cha2');
      await expect.poll(() => queryDatabase(page, 'SELECT count(*) FROM lookups')).toEqual([1]);
      await page.goto('/history');
      await pressButton(page, 'Clear lookup history');
    },
    write: (page) => pressButton(page, 'Clear'),
    sql: 'SELECT entry_id FROM lookups',
    states: [['茶:cha2'], []],
  },
  'saving a take': {
    prepare: openRecorder,
    write: (page) => recordTake(page, 2),
    sql: 'SELECT entry_id FROM recordings',
    states: [[], ['水:shui3']],
  },
  'deleting a take': {
    prepare: prepareTake,
    write: (page) => pressButton(page, 'Delete take 1'),
    sql: 'SELECT entry_id FROM recordings',
    states: [['水:shui3'], []],
  },
};

/** Runs in the page. Reloads at the next COMMIT, and passes no later message to SQLite's worker. */
function reloadAtCommit(sendsCommit) {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    if (!JSON.stringify(message).includes('"COMMIT"')) return postMessage.call(this, message);
    if (sendsCommit) postMessage.call(this, message);
    Worker.prototype.postMessage = () => {};
    location.reload();
  };
}

async function interruptWrite(page, { prepare, write }, { sendsCommit }) {
  await prepare(page);
  // Statements are queued, so this waits for the transactions of the launch.
  await queryDatabase(page, 'SELECT 1');
  await page.evaluate(reloadAtCommit, sendsCommit);
  await Promise.all([page.waitForEvent('load'), write(page)]);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

for (const [name, { sql, states, ...steps }] of Object.entries(WRITES)) {
  test(`a reload before the commit of ${name} changes nothing`, async ({ page }) => {
    await interruptWrite(page, steps, { sendsCommit: false });
    expect(await queryDatabase(page, sql)).toEqual(states[0]);
  });

  test(`a reload during the commit of ${name} stores all of it or none`, async ({ page }) => {
    await interruptWrite(page, steps, { sendsCommit: true });
    expect(states).toContainEqual(await queryDatabase(page, sql));
  });
}

test('a reload straight after changing a setting keeps it', async ({ page }) => {
  await page.goto('/settings');
  await chooseOption(page, 'Digits · hao3');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Digits · hao3' })).toBeChecked();
});

test('a reload while a purchase is being verified still unlocks the full edition', async ({
  page,
}) => {
  await page.route('**/entitlements/verify', () => page.reload(), { times: 1 });
  await page.goto('/upgrade');
  await pressButton(page, /^Buy for/);
  await expect(findText(page, 'Everything is unlocked')).toBeVisible({ timeout: 120_000 });
});
