import { type Endpoint, ENDPOINT_GROUPS } from '@sanwen/core';

export interface ExampleRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

const TOKEN = 'a'.repeat(43);
const GRANT = { code: TOKEN, codeVerifier: TOKEN, nonce: TOKEN };
const STOCK = { code: '2330' };
const SCENARIO = { ...STOCK, targetMonthly: 10_000, dividendPerShare: 4 };
const SCENARIO_ID = { id: '0b8f6c1e-3c55-4d0a-9d59-6f1f0e1c2a77' };
const ATTEMPT = { attemptToken: TOKEN };
const EMAIL = { email: 'user@example.com' };
const FLOW_FILTERS = { investor: 'trust', window: 5 };
const CREDENTIAL = {
  id: TOKEN,
  rawId: TOKEN,
  type: 'public-key',
  clientExtensionResults: {},
  response: {
    clientDataJSON: TOKEN,
    attestationObject: TOKEN,
    authenticatorData: TOKEN,
    signature: TOKEN,
    userHandle: TOKEN,
  },
};

/** Well-formed input for each route that takes any, keyed by `METHOD path`. */
const EXAMPLES: Record<string, ExampleRequest> = {
  'GET /stocks': { query: { search: '台' } },
  'GET /stocks/:code/snapshot': { params: STOCK },
  'GET /stocks/:code/dividends': { params: STOCK },
  'GET /rankings': { query: { ...FLOW_FILTERS, type: 'net_sell', metric: 'amount' } },
  'GET /rankings/pro': { query: { list: 'most_health_checks', page: 1 } },
  'GET /flows/industry': { query: FLOW_FILTERS },
  'GET /flows/industry/:industry': { params: { industry: '半導體' }, query: FLOW_FILTERS },
  'GET /summary': { query: { date: '2026-08-21' } },
  'GET /summary/streaks': { query: { date: '2026-08-21' } },
  'GET /calendar': { query: { month: '2026-08' } },
  'POST /watchlist': { body: { ...STOCK, position: 0 } },
  'DELETE /watchlist/:code': { params: STOCK },
  'PUT /watchlist/order': { body: { codes: ['2330'] } },
  'POST /scenarios': { body: SCENARIO },
  'PUT /scenarios/:id': { params: SCENARIO_ID, body: SCENARIO },
  'DELETE /scenarios/:id': { params: SCENARIO_ID },
  'POST /auth/passkey': { body: GRANT },
  'POST /auth/apple': { body: GRANT },
  'POST /me/reauthentication': { body: { ...GRANT, method: 'passkey' } },
  'POST /me/email/code': { body: EMAIL },
  'POST /me/email': { body: { ...EMAIL, code: '12345678' } },
  'POST /auth/passkey/registration-options': { body: ATTEMPT },
  'POST /auth/passkey/registration': { body: { ...ATTEMPT, credential: CREDENTIAL } },
  'POST /auth/passkey/assertion-options': { body: ATTEMPT },
  'POST /auth/passkey/assertion': { body: { ...ATTEMPT, credential: CREDENTIAL } },
  'POST /auth/recovery/code': { body: { ...ATTEMPT, ...EMAIL } },
  'POST /auth/recovery/verification': { body: { ...ATTEMPT, ...EMAIL, code: '12345678' } },
  'POST /entitlements/verify': { body: { store: 'app_store', receipt: 'e30.e30.e30' } },
  'POST /entitlements/notifications/app-store': { body: { signedPayload: 'a.b.c' } },
  'POST /entitlements/notifications/google-play': {
    body: { message: { data: 'e30=', messageId: '1' } },
  },
  'PUT /me/push': { body: { dailySummary: true, token: TOKEN, language: 'en' } },
  'POST /admin/ingest': { body: { date: '2026-08-21' } },
  'POST /admin/backfill': { body: { from: '2026-08-20', to: '2026-08-21' } },
};

export const ROUTES = Object.values(ENDPOINT_GROUPS)
  .flatMap((group) => Object.values(group))
  .map((endpoint) => {
    const name = `${endpoint.method} ${endpoint.path}`;
    return { name, endpoint, example: EXAMPLES[name] ?? {} };
  });

/** Sends a string body unchanged and any other body as JSON. An array in `query` repeats its key. */
export async function sendRequest(
  apiUrl: string,
  endpoint: Pick<Endpoint, 'method' | 'path'>,
  { params = {}, query = {}, body }: ExampleRequest,
  token?: string,
) {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      [value].flat().map((item) => [name, String(item)]),
    ),
  );
  const response = await fetch(`${apiUrl}${path}?${search}`, {
    method: endpoint.method,
    redirect: 'manual',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}
