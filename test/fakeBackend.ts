import { createHash } from 'node:crypto';

import { createBackendClient } from '@/src/api/backendClient';

const BASE_URL = 'https://backend.test';
const CHUNKS_PER_RESPONSE = 4;

function createResponse(status, headers, body, endBody = async () => ({ done: true })) {
  const bytes = Buffer.from(body);
  const chunkSize = Math.ceil(bytes.length / CHUNKS_PER_RESPONSE);
  let offset = 0;
  const read = async () =>
    offset < bytes.length
      ? { done: false, value: bytes.subarray(offset, (offset += chunkSize)) }
      : endBody();
  return {
    status,
    headers: { get: (name) => headers[name] ?? null },
    body: { getReader: () => ({ read }) },
    json: async () => JSON.parse(bytes.toString()),
  };
}

function createJsonResponse(value) {
  return createResponse(200, { 'Content-Type': 'application/json' }, JSON.stringify(value));
}

/** An in-memory backend behind the app's real client. Its other properties are switches. */
export function createFakeBackend(archive?) {
  const fake = {
    archive,
    version: 1,
    delayMs: 0,
    isFailing: false,
    isRefusing: false,
    isPreparingPack: false,
    ignoresRange: false,
    /** Requests whose URL contains this text get a captive portal's page. */
    captivePortalPath: null,
    /** The archive's connection drops, or stalls, once this many bytes were sent. */
    cutAtByte: Infinity,
    stallAtByte: Infinity,
    advertisedSha256: null,
    /** The start offset of each archive request. */
    requestedOffsets: [],
    onArchiveRequest() {},
    client: createBackendClient(BASE_URL, handleRequest),
  };

  function getArchiveUrl() {
    return `${BASE_URL}/files/full-${fake.version}.zip`;
  }

  function serveVerification() {
    return createJsonResponse(
      fake.isRefusing
        ? { owned: false, transactionId: null, verifiedAt: null }
        : { owned: true, transactionId: 'transaction-1', verifiedAt: '2027-01-08T12:00:00.000Z' },
    );
  }

  function servePackInfo() {
    if (fake.isPreparingPack) return createResponse(503, { 'Retry-After': '5' }, '{}');
    return createJsonResponse({
      version: fake.version,
      entryCount: 1,
      bytesTotal: fake.archive.length,
      sha256: fake.advertisedSha256 ?? createHash('sha256').update(fake.archive).digest('hex'),
      url: getArchiveUrl(),
    });
  }

  function serveArchive(url, rangeHeader) {
    const [rangeStart, rangeEnd] = rangeHeader.match(/\d+/g).map(Number);
    fake.requestedOffsets.push(rangeStart);
    fake.onArchiveRequest();
    if (url !== getArchiveUrl()) return createResponse(404, {}, '');

    const [start, end] = fake.ignoresRange ? [0, fake.archive.length] : [rangeStart, rangeEnd + 1];
    const headers = {
      'Content-Type': 'application/zip',
      'Content-Range': `bytes ${start}-${end - 1}/${fake.archive.length}`,
    };
    const body = fake.archive.subarray(start, Math.min(end, fake.cutAtByte, fake.stallAtByte));
    return createResponse(fake.ignoresRange ? 200 : 206, headers, body, async () => {
      if (fake.cutAtByte < end) throw new TypeError('Connection reset');
      return fake.stallAtByte < end ? new Promise(() => {}) : { done: true };
    });
  }

  async function handleRequest(url, { headers }) {
    if (fake.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, fake.delayMs));
    if (fake.isFailing) throw new TypeError('Network request failed');
    if (fake.captivePortalPath && url.includes(fake.captivePortalPath)) {
      return createResponse(200, { 'Content-Type': 'text/html' }, '<html>Sign in to Wi-Fi</html>');
    }
    if (url === `${BASE_URL}/entitlements/verify`) return serveVerification();
    return url === `${BASE_URL}/packs/full` ? servePackInfo() : serveArchive(url, headers.Range);
  }

  return fake;
}
