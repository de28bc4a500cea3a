import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger, SerializedRequest, SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';

import { createEntitlementRoutes, type EntitlementOptions } from './entitlements/entitlementRoutes';
import { handleError, sendError, sendUnavailable } from './http/errorResponses';
import { createRateLimiter } from './http/rateLimiter';
import { createPackRoutes, type PackOptions } from './packs/packRoutes';

export interface AppOptions extends EntitlementOptions, PackOptions {
  logger: Logger;
  corsOrigins: string[] | '*';
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}

/** Allows about 1,000 downloads of 20 requests each from one address. */
const REQUESTS_PER_MINUTE = 20_000;
const PREFLIGHT_MAX_AGE_SECONDS = 3_600;
const EXPOSED_HEADERS = ['Content-Range', 'Accept-Ranges', 'Content-Length', 'ETag', 'Retry-After'];

/** Omits query strings, headers and client addresses from the request log. */
const logSerializers = {
  req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: url.split('?')[0] }),
  res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
};

export function createApp(options: AppOptions): Express {
  const app = express();
  app.set('trust proxy', options.trustedProxyCount);

  app.use(pinoHttp({ logger: options.logger, serializers: logSerializers }));
  app.use(helmet());
  app.use(
    cors({
      origin: options.corsOrigins,
      methods: ['GET', 'HEAD', 'POST'],
      exposedHeaders: EXPOSED_HEADERS,
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  app.use(createRateLimiter(REQUESTS_PER_MINUTE));

  app.use('/entitlements', createEntitlementRoutes(options));
  app.use('/packs', createPackRoutes(options));
  app.get('/health', async (request, response) => {
    try {
      await options.purchaseRepository.checkHealth();
      response.set('Cache-Control', 'no-store').json({ status: 'ok' });
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      sendUnavailable(response, 'The database is unavailable');
    }
  });

  app.use((_request, response) => sendError(response, 404));
  app.use(handleError);
  return app;
}
