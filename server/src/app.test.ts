import { createLocalAppOptions } from '@/dev/standIns/localAppOptions';
import request from 'supertest';

import { createApp } from './app';

const ALLOWED_ORIGIN = 'https://app.example.com';
const app = createApp(createLocalAppOptions({ corsOrigins: [ALLOWED_ORIGIN] }));

test('reports health', async () => {
  await request(app).get('/health').expect(200, { status: 'ok' });
});

test('sets security headers', async () => {
  const { headers } = await request(app).get('/health');
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers['strict-transport-security']).toContain('max-age');
  expect(headers['x-powered-by']).toBeUndefined();
});

test('exposes the download headers to an allowed origin', async () => {
  const { headers } = await request(app).get('/health').set('Origin', ALLOWED_ORIGIN);
  expect(headers).toMatchObject({
    'access-control-allow-origin': ALLOWED_ORIGIN,
    'access-control-expose-headers': 'Content-Range,Accept-Ranges,Content-Length,ETag,Retry-After',
  });
});

test('allows the range headers in a preflight', async () => {
  await request(app)
    .options('/packs/full-1.zip')
    .set({ Origin: ALLOWED_ORIGIN, 'Access-Control-Request-Headers': 'range,if-range' })
    .expect(204)
    .expect('Access-Control-Allow-Headers', 'range,if-range');
});

test('grants no CORS access to another origin', async () => {
  const { headers } = await request(app).get('/health').set('Origin', 'https://other.example.com');
  expect(headers['access-control-allow-origin']).toBeUndefined();
});

test('returns 400 for a malformed percent-encoding', async () => {
  await request(app).get('/packs/%E0%A4%A').expect(400, { error: 'Bad Request' });
});
