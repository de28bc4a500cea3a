import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { sendError } from './errorResponses';

/** Counts per client address, which carrier NAT shares between many phones. */
export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, response) => sendError(response, 429),
  });
}
