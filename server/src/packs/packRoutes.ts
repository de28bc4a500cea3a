import type { PackInfo } from '@/src/api/schemas';
import { type Request, Router } from 'express';

import { ARCHIVE_NAME_PATTERN, getArchiveName, openPackDirectory } from './packDirectory';
import { sendError, sendUnavailable } from '../http/errorResponses';

export interface PackOptions {
  /** The pack builder's output directory, which need not exist yet. */
  packDirectory: string;
  /** Returns the URL prefix of the archives, without a trailing slash. */
  getPackBaseUrl(request: Request): string;
}

/** Derives the archives' URL prefix from the host that the client addressed. */
export function getSameOriginPackBaseUrl(request: Request): string {
  return `${request.protocol}://${request.host}${request.baseUrl}`;
}

export function createPackRoutes({ packDirectory, getPackBaseUrl }: PackOptions): Router {
  const packs = openPackDirectory(packDirectory);
  const router = Router();

  router.get('/full', async (request, response) => {
    const pack = await packs.readCurrentPack().catch((error: unknown) => {
      request.log.error({ err: error }, 'full.json is unreadable or invalid');
      return null;
    });
    if (!pack) return sendUnavailable(response, 'The full pack is not available yet');

    const url = `${getPackBaseUrl(request)}/${getArchiveName(pack.version)}`;
    response.set('Cache-Control', 'no-store').json({ ...pack, url } satisfies PackInfo);
  });

  router.get('/:fileName', async (request, response) => {
    const { fileName } = request.params;
    if (!ARCHIVE_NAME_PATTERN.test(fileName)) return sendError(response, 404);
    const hash = await packs.getArchiveHash(fileName);
    if (!hash) return sendError(response, 404);

    // If-Range requires a strong ETag, and a content hash is identical on every replica.
    response.sendFile(fileName, {
      root: packDirectory,
      lastModified: false,
      headers: { ETag: `"${hash}"`, 'Cache-Control': 'public, no-cache, no-transform' },
    });
  });

  return router;
}
