import axios from 'axios';
import { Refusal } from '../../rules/refusal';

const TIMEOUT_MS = 60000;

/** A failed request. `code` is the API's, or `unreachable`, `not_our_server` or `stopped`. */
export class CloudError extends Refusal {
  constructor(message, { code, status, data }) {
    super(message);
    Object.assign(this, { name: 'CloudError', code, status, data });
  }
}

// Every reply is JSON, so an Accept header would only add bytes to each minute's request.
export const client = axios.create({ timeout: TIMEOUT_MS, maxRedirects: 0, validateStatus: null, headers: { Accept: false } });

const withoutReply = (error) => {
  if (axios.isCancel(error)) return new CloudError('The request was stopped.', { code: 'stopped' });
  const timedOut = ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code);
  return new CloudError(timedOut ? 'The server took too long to answer.' : 'The server cannot be reached.', { code: 'unreachable' });
};

const fromSomethingElse = (status) =>
  status >= 500 && status !== 511
    ? new CloudError('The server is not answering at the moment.', { code: 'unreachable', status })
    : new CloudError('Something other than the planner’s server answered. If this Wi-Fi has a sign-in page, open it in a browser first.', {
        code: 'not_our_server',
        status,
      });

/** Calls the API at `server`, with `token` if there is one, and gives the reply's `data`. */
export const request = async ({ server, token }, method, path, { body, params, signal } = {}) => {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const { status, data: reply } = await client.request({ baseURL: server, url: path, method, data: body, params, headers, signal }).catch((error) => {
    throw withoutReply(error);
  });
  if (status === 200 && reply?.ok === true && reply.data) return reply.data;
  if (reply?.ok === false && reply.code && reply.error) throw new CloudError(reply.error, { code: reply.code, status, data: reply.data });
  throw fromSomethingElse(status);
};
