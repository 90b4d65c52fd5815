import {readFileSync} from 'node:fs';
import YAML from 'yaml';
import {createApiClient} from '../index.js';

const contract = YAML.parse(readFileSync('server/api/openapi.yaml', 'utf8'));
const jsonHeaders = {'content-type': 'application/json'};

function createClient(adapter, options) {
  return createApiClient({baseUrl: 'https://api.test', adapter, ...options});
}

function respondWith(response) {
  return jest.fn(async () => ({
    status: 200,
    headers: jsonHeaders,
    data: {},
    ...response,
  }));
}

function respondWithProblem(problem) {
  return respondWith({
    status: problem.status,
    headers: {'content-type': 'application/problem+json'},
    data: problem,
  });
}

function createSilentAdapter() {
  return jest.fn(
    ({signal}) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('aborted'))),
      ),
  );
}

afterEach(() => jest.useRealTimers());

test('every operation of the contract has a method with its verb and path', async () => {
  const adapter = respondWith();
  const client = createClient(adapter);
  const echoName = new Proxy({}, {get: (target, name) => `_${name}_`});
  const expected = [];
  for (const [path, pathItem] of Object.entries(contract.paths)) {
    for (const [method, {operationId}] of Object.entries(pathItem)) {
      if (operationId) {
        expected.push([method, path.replace(/[{}]/g, '_')]);
        await client[operationId]({path: echoName});
      }
    }
  }

  const actual = adapter.mock.calls.map(([call]) => [call.method, call.url]);
  expect(actual).toEqual(expected);
});

test('a request carries the token and the idempotency key', async () => {
  const adapter = respondWith();

  await createClient(adapter, {getToken: () => 'token-1'}).createReport({
    idempotencyKey: 'key-1',
  });

  expect(adapter.mock.calls[0][0].headers).toMatchObject({
    Authorization: 'Bearer token-1',
    'Idempotency-Key': 'key-1',
  });
});

test('a problem document becomes an error with its field errors', async () => {
  const adapter = respondWithProblem({
    status: 422,
    code: 'validation_failed',
    errors: [{field: 'description', code: 'too_long', params: {max: 1000}}],
  });

  await expect(createClient(adapter).createReport()).rejects.toMatchObject({
    code: 'validation_failed',
    fieldErrors: {description: {code: 'too_long', params: {max: 1000}}},
    isTransient: false,
  });
});

test.each([
  [429, 'rate_limited', true],
  [429, 'rating_limit_reached', false],
  [408, 'validation_failed', true],
  [500, 'internal', true],
  [409, 'invalid_transition', false],
])(
  'status %i with code %s has isTransient %s',
  async (status, code, expected) => {
    const client = createClient(respondWithProblem({status, code}));

    await expect(client.createReport()).rejects.toHaveProperty(
      'isTransient',
      expected,
    );
  },
);

test('the 200 page of a captive portal is a transient failure', async () => {
  const adapter = respondWith({headers: {'content-type': 'text/html'}});

  await expect(createClient(adapter).createReport()).rejects.toMatchObject({
    code: 'unavailable',
    isTransient: true,
  });
});

test('a refused token is passed to onUnauthorized', async () => {
  const onUnauthorized = jest.fn();
  const client = createClient(
    respondWithProblem({status: 401, code: 'unauthenticated'}),
    {getToken: () => 'token-1', onUnauthorized},
  );

  await client.createReport().catch(() => {});

  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

test('a server that never answers times out at 20 s', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  createClient(createSilentAdapter()).createReport().catch(onError);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError.mock.calls[0][0].code).toBe('timeout');
});

test('upload progress restarts the timeout', async () => {
  jest.useFakeTimers();
  const adapter = createSilentAdapter();
  const onError = jest.fn();
  createClient(adapter).uploadMedia({body: new FormData()}).catch(onError);

  await jest.advanceTimersByTimeAsync(15_000);
  adapter.mock.calls[0][0].onUploadProgress({progress: 0.5});
  await jest.advanceTimersByTimeAsync(19_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError.mock.calls[0][0].code).toBe('timeout');
});
