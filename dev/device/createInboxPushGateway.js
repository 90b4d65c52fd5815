import axios from 'axios';
import {createFakePushGateway} from './createFakePushGateway';

const pollIntervalMs = 1000;
const requestTimeoutMs = 5000;

/** Creates a `PushGateway` that replays what the dev server's fake gateway stored. */
export function createInboxPushGateway({inboxUrl, network, storage}) {
  async function listMessages(userId) {
    const response = await axios.get(`${inboxUrl}/push`, {
      params: {userId},
      adapter: network.httpAdapter,
      timeout: requestTimeoutMs,
    });
    return response.data.map(({notification}) => notification);
  }

  return createFakePushGateway({listMessages, storage, pollIntervalMs});
}
