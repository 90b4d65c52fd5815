const jsonHeaders = {'content-type': 'application/json'};
const problemHeaders = {'content-type': 'application/problem+json'};

/** Faults for `server.getFault`. Each receives the function that commits the request. */
export const faults = {
  refuse: (status, code, params) => () => ({
    status,
    headers: problemHeaders,
    data: {status, code, params},
  }),
  loseRequest() {
    throw new Error('Network Error');
  },
  loseResponse(commit) {
    commit();
    throw new Error('Network Error');
  },
  neverRespond: (commit, signal) =>
    new Promise((resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Aborted'))),
    ),
};

/**
 * Creates an axios adapter that stands in for the API. Like the server, it
 * replays the response of a repeated Idempotency-Key and commits nothing then.
 */
export function createStubServer() {
  const responsesByKey = new Map();

  function commitUpload(path) {
    server.uploads.push(path);
    return {url: `${path}?upload=${server.uploads.length}`};
  }

  function commitWrite(request) {
    if (!responsesByKey.has(request.key)) {
      server.writes.push(request);
      responsesByKey.set(request.key, {id: `row-${server.writes.length}`});
    }
    return responsesByKey.get(request.key);
  }

  const server = {
    /** Every request, committed or not. */
    requests: [],
    /** The paths of the committed files. */
    uploads: [],
    /** The committed JSON requests. */
    writes: [],
    /** Returns the fault for a request, or nothing to answer it normally. */
    getFault: () => undefined,
    /** Applies `fault` to the first request that `isMatch` accepts. */
    failOnce(fault, isMatch = () => true) {
      server.getFault = request => {
        if (isMatch(request)) {
          server.getFault = () => undefined;
          return fault;
        }
      };
    },
    async adapter({url, data, headers, signal}) {
      const isUpload = url === '/media';
      const request = {
        url,
        key: headers['Idempotency-Key'],
        body: isUpload ? data.get('file') : JSON.parse(data),
      };
      server.requests.push(request);
      const commit = () => ({
        status: 201,
        headers: jsonHeaders,
        data: isUpload ? commitUpload(request.body) : commitWrite(request),
      });
      const fault = server.getFault(request);
      return fault ? fault(commit, signal) : commit();
    },
  };
  return server;
}
