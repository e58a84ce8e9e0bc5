import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createHttpServer } from '../../src/http/httpServer';

test('requests and responses have their final prototypes before Express receives them', async () => {
  const app = express();
  const prototypes: unknown[] = [];
  const server = createHttpServer(app).prependListener('request', (request, response) => {
    prototypes.push(Object.getPrototypeOf(request), Object.getPrototypeOf(response));
  });
  await supertest(server).get('/');
  expect(prototypes[0]).toBe(app.request);
  expect(prototypes[1]).toBe(app.response);
});

test("Express's request and response methods still follow the app's settings", async () => {
  const app = express()
    .set('trust proxy', 1)
    .get('/', (request, response) => void response.json({ ip: request.ip }));
  const { body } = await supertest(createHttpServer(app))
    .get('/')
    .set('X-Forwarded-For', '203.0.113.7');
  expect(body).toEqual({ ip: '203.0.113.7' });
});
