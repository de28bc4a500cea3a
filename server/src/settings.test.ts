import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseSettings, settingsSchema } from './settings';
import { writeSettingsFixture } from '../test/settingsFixture';

const directory = mkdtempSync(path.join(tmpdir(), 'tingshuo-settings-'));
const validVariables = writeSettingsFixture(directory);
afterAll(() => rmSync(directory, { recursive: true }));

function parseOverrides(overrides) {
  return parseSettings(settingsSchema, { ...validVariables, ...overrides });
}

test('applies defaults to unset and empty variables', () => {
  const expected = { PORT: 8787, CORS_ORIGINS: [], LOG_LEVEL: 'info' };
  expect(parseOverrides({ PORT: '' })).toMatchObject(expected);
});

test('splits CORS_ORIGINS at commas', () => {
  const settings = parseOverrides({ CORS_ORIGINS: 'https://a.example, http://b.example:8081' });
  expect(settings.CORS_ORIGINS).toEqual(['https://a.example', 'http://b.example:8081']);
});

test.each(Object.keys(validVariables))('requires %s', (name) => {
  expect(() => parseOverrides({ [name]: '' })).toThrow(name);
});

test.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://database.invalid/tingshuo'],
  ['PACK_DIRECTORY', path.join(directory, 'missing')],
  ['PACK_BASE_URL', 'https://cdn.example.com/packs?key=1'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'https://app.example.com/'],
  ['APPLE_APP_ID', 'app.tingshuo'],
  ['APPLE_PRIVATE_KEY_FILE', validVariables.APPLE_ROOT_CERTIFICATE_FILES],
  ['APPLE_ROOT_CERTIFICATE_FILES', validVariables.APPLE_PRIVATE_KEY_FILE],
  ['GOOGLE_SERVICE_ACCOUNT_FILE', path.join(directory, 'missing.json')],
])('rejects an invalid %s', (name, value) => {
  expect(() => parseOverrides({ [name]: value })).toThrow(name);
});

test('.env.example lists every setting', () => {
  const example = readFileSync(path.join(__dirname, '../.env.example'), 'utf8');
  expect(example.match(/[A-Z_]+(?==)/g).sort()).toEqual(Object.keys(settingsSchema.shape).sort());
});
