import {operations} from '@saaf/api-client/src/contract.gen';

/** Thrown by a handler to answer with a problem document. */
export class ProblemResponse extends Error {
  constructor(status, code, details = {}) {
    super(code);
    this.problem = {status, code, ...details};
  }
}

/** Returns the only page of a list response. */
export const createPage = items => ({items, nextCursor: null});

function matchOperation({method, url}) {
  const matches = Object.entries(operations).flatMap(
    ([operationId, operation]) => {
      const match = new RegExp(
        `^${operation.path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`,
      ).exec(url);
      return match && operation.method.toLowerCase() === method
        ? [{operationId, path: {...match.groups}}]
        : [];
    },
  );
  // A literal path such as /reports/mine takes precedence over /reports/{id}.
  return matches.find(({path}) => Object.keys(path).length === 0) ?? matches[0];
}

/**
 * Creates an axios adapter that answers from `handlers`, keyed by operationId. A handler is a
 * response body, or a function of `{path, query, body}` that returns one or throws a
 * `ProblemResponse`. An operation with no handler fails as if the server were unreachable.
 */
export function createFakeServer(handlers) {
  const requests = [];

  async function httpAdapter(config) {
    const {operationId, path} = matchOperation(config);
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      operationId,
      path,
      query: config.params,
      body,
      headers: config.headers,
    };
    const handler = handlers[operationId];
    requests.push(request);
    if (handler === undefined) {
      throw new Error(`No handler for operation ${operationId}`);
    }
    try {
      const data =
        typeof handler === 'function' ? await handler(request) : handler;
      return {
        status: 200,
        headers: {'content-type': 'application/json'},
        data,
        config,
      };
    } catch (error) {
      if (!(error instanceof ProblemResponse)) {
        throw error;
      }
      return {
        status: error.problem.status,
        headers: {'content-type': 'application/problem+json'},
        data: error.problem,
        config,
      };
    }
  }

  return {
    handlers,
    httpAdapter,
    getRequests: operationId =>
      requests.filter(request => request.operationId === operationId),
  };
}
