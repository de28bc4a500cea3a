import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createLocalAppOptions } from '@/dev/standIns/localAppOptions';
import fc from 'fast-check';
import request from 'supertest';

import { writePackFixture } from '../../test/packFixture';
import { createApp } from '../app';

let packDirectory;
let pack;
let app;

beforeEach(() => {
  // The leading dot checks that Express's dotfile rule does not apply to the directory itself.
  packDirectory = mkdtempSync(path.join(tmpdir(), '.tingshuo-packs-'));
  pack = writePackFixture(packDirectory, 1);
  app = createApp(createLocalAppOptions({ packDirectory }));
});
afterEach(() => rmSync(packDirectory, { recursive: true, force: true }));

function getArchive(headers = {}) {
  return request(app).get('/packs/full-1.zip').set(headers).responseType('blob');
}

describe('GET /packs/full', () => {
  test('describes the pack with a URL on the requested host', async () => {
    const { body } = await request(app).get('/packs/full').set('Host', 'laptop.test:8787');
    expect(body).toEqual({ ...pack.descriptor, url: 'http://laptop.test:8787/packs/full-1.zip' });
  });

  test('reports a new version without a restart', async () => {
    await request(app).get('/packs/full').expect(200);
    const { descriptor } = writePackFixture(packDirectory, 2);
    const { body } = await request(app).get('/packs/full');
    expect(body).toEqual({ ...descriptor, url: expect.stringMatching(/\/full-2\.zip$/) });
  });

  test.each([
    ['the directory is missing', () => rmSync(packDirectory, { recursive: true })],
    ['full.json is missing', () => rmSync(path.join(packDirectory, 'full.json'))],
    ['full.json is malformed', () => writeFileSync(path.join(packDirectory, 'full.json'), '{')],
    ['the archive is missing', () => rmSync(path.join(packDirectory, 'full-1.zip'))],
    ['the archive is incomplete', () => truncateSync(path.join(packDirectory, 'full-1.zip'), 10)],
  ])('returns 503 with Retry-After while %s', async (_name, modifyDirectory) => {
    modifyDirectory();
    await request(app).get('/packs/full').expect(503).expect('Retry-After', '5');
  });
});

describe('GET /packs/full-<version>.zip', () => {
  test('returns the archive with its SHA-256 as a strong ETag', async () => {
    const response = await getArchive().expect(200).expect('ETag', pack.etag);
    expect(response.body.equals(pack.archive)).toBe(true);
  });

  test('advertises ranges and the length on HEAD', async () => {
    const { headers } = await request(app).head('/packs/full-1.zip').expect(200);
    expect(headers).toMatchObject({ 'accept-ranges': 'bytes', 'content-length': '10000' });
  });

  test('returns exactly the bytes of any range', async () => {
    const property = fc.asyncProperty(fc.nat(9_999), fc.nat(9_999), async (start, length) => {
      const end = Math.min(start + length, 9_999);
      const headers = { Range: `bytes=${start}-${start + length}`, 'If-Range': pack.etag };
      const response = await getArchive(headers).expect(206);
      expect(response.headers['content-range']).toBe(`bytes ${start}-${end}/10000`);
      expect(response.body.equals(pack.archive.subarray(start, end + 1))).toBe(true);
    });
    await fc.assert(property, { numRuns: 25 });
  });

  test('returns the whole archive when it changed since If-Range', async () => {
    await getArchive({ Range: 'bytes=0-99' }).expect(206);
    const rebuiltPack = writePackFixture(packDirectory, 1, 12_000);
    const response = await getArchive({ Range: 'bytes=100-', 'If-Range': pack.etag }).expect(200);
    expect(response.headers.etag).toBe(rebuiltPack.etag);
    expect(response.body.equals(rebuiltPack.archive)).toBe(true);
  });

  test('returns 416 for a range past the end', async () => {
    await getArchive({ Range: 'bytes=10000-' })
      .expect(416)
      .expect('Content-Range', 'bytes */10000');
  });

  test('returns 304 for a matching If-None-Match', async () => {
    await getArchive({ 'If-None-Match': pack.etag }).expect(304);
  });

  test('continues a download of the previous version', async () => {
    writePackFixture(packDirectory, 2);
    await getArchive({ Range: 'bytes=100-', 'If-Range': pack.etag }).expect(206);
  });

  test.each(['full-2.zip', 'full.json', 'full/manifest.pack', '.%2Ffull-1.zip'])(
    'returns 404 for %s',
    async (fileName) => {
      await request(app).get(`/packs/${fileName}`).expect(404, { error: 'Not Found' });
    },
  );
});
