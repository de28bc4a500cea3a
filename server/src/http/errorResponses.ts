import { STATUS_CODES } from 'node:http';

import type { ErrorRequestHandler, Response } from 'express';
import { z } from 'zod';

const RETRY_AFTER_SECONDS = 5;
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

export function sendError(
  response: Response,
  status: number,
  message = STATUS_CODES[status],
): void {
  // A failed file transfer has already set the file's own headers.
  response.removeHeader('ETag');
  response.status(status).type('json').set('Cache-Control', 'no-store').json({ error: message });
}

export function sendUnavailable(response: Response, message: string): void {
  response.set('Retry-After', String(RETRY_AFTER_SECONDS));
  sendError(response, 503, message);
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) return next(error);

  // Body parser errors quote the request body, so only their status is used.
  const clientError = clientErrorSchema.safeParse(error);
  if (clientError.success) return sendError(response, clientError.data.status);

  request.log.error({ err: error }, 'Unhandled error');
  sendError(response, 500);
};
