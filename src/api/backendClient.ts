import type { z } from 'zod';

import {
  type Backend,
  BackendUnreachableError,
  PackChangedError,
  type PackRangeRequest,
} from './backend';
import { packInfoSchema, verifyResponseSchema } from './schemas';

const TIMEOUT_MS = 15_000;

type FetchResponse = Pick<Response, 'status' | 'headers' | 'body' | 'json'>;

/** A `fetch` with streaming bodies, such as `expo/fetch`. */
export type Fetch = (
  url: string,
  init: { method?: string; headers?: Record<string, string>; body?: string; signal: AbortSignal },
) => Promise<FetchResponse>;

/** Fails `request` when 15 s pass without a call to `resetTimeout`. */
async function runWithTimeout<Result>(
  url: string,
  request: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      function resetTimeout() {
        clearTimeout(timer);
        timer = setTimeout(() => reject(new Error(`No data for ${TIMEOUT_MS} ms`)), TIMEOUT_MS);
      }
      resetTimeout();
      request(controller.signal, resetTimeout).then(resolve, reject);
    });
  } catch (error) {
    controller.abort();
    if (error instanceof PackChangedError) throw error;
    throw new BackendUnreachableError(`Request to ${url} failed`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

async function parseResponse<Body>(
  response: FetchResponse,
  schema: z.ZodType<Body>,
): Promise<Body> {
  if (response.status !== 200) throw new Error(`Unexpected status ${response.status}`);
  return schema.parse(await response.json());
}

/** Returns the archive offset of the response body's first byte. */
function getBodyOffset(
  { status, headers }: FetchResponse,
  { packInfo, offset }: PackRangeRequest,
): number {
  // A proxy that ignores Range sends the whole archive with status 200, as a captive portal does
  // with its sign-in page.
  if (status === 200 && !headers.get('Content-Type')?.startsWith('text/')) return 0;
  if (![206, 404, 410, 416].includes(status)) throw new Error(`Unexpected status ${status}`);
  const contentRange = headers.get('Content-Range') ?? '';
  if (
    contentRange.startsWith(`bytes ${offset}-`) &&
    contentRange.endsWith(`/${packInfo.bytesTotal}`)
  ) {
    return offset;
  }
  throw new PackChangedError(
    `${packInfo.url} returned status ${status}, Content-Range "${contentRange}"`,
  );
}

export function createBackendClient(baseUrl: string, fetch: Fetch): Backend {
  const apiUrl = baseUrl.replace(/\/$/, '');
  return {
    verifyPurchase(purchase) {
      const url = `${apiUrl}/entitlements/verify`;
      return runWithTimeout(url, async (signal) => {
        const headers = { 'Content-Type': 'application/json' };
        const response = await fetch(url, {
          method: 'POST',
          headers,
          body: JSON.stringify(purchase),
          signal,
        });
        return parseResponse(response, verifyResponseSchema);
      });
    },

    getPackInfo() {
      const url = `${apiUrl}/packs/full`;
      return runWithTimeout(url, async (signal) => {
        const response = await fetch(url, { signal });
        const retryAfterSeconds = Number(response.headers.get('Retry-After'));
        if (response.status === 503 && retryAfterSeconds > 0)
          return { retryAfterMs: retryAfterSeconds * 1000 };
        return parseResponse(response, packInfoSchema);
      });
    },

    fetchPackRange(request) {
      const { packInfo, offset, length, onChunk } = request;
      return runWithTimeout(packInfo.url, async (signal, resetTimeout) => {
        const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
        const response = await fetch(packInfo.url, { headers, signal });
        let position = getBodyOffset(response, request);
        const reader = response.body?.getReader();
        while (reader && position <= packInfo.bytesTotal) {
          const { value: chunk } = await reader.read();
          if (!chunk || signal.aborted) break;
          resetTimeout();
          onChunk(chunk.subarray(Math.max(offset - position, 0)));
          position += chunk.length;
        }
        if (position < offset + length) throw new Error(`The body ended at byte ${position}`);
      });
    },
  };
}
