/**
 * The schemas of the API contract, by name.
 *
 * @typedef {import('./src/types.gen').Schemas} Schemas
 */

export {ApiError} from './src/ApiError.js';
export {constraints, enums} from './src/contract.gen.js';
export {createApiClient, requestTimeoutMs} from './src/createApiClient.js';
export {openLiveConnection} from './src/openLiveConnection.js';
