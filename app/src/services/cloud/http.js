import axios from 'axios';
import { DOCUMENT_FORMAT } from '../../rules/documents/document';
import { Refusal } from '../../rules/refusal';

// A request may take any time while it moves. It is given up after this long in which nothing did.
const SILENCE_MS = 60000;
// What has been handed to the system counts as sent, and may need as long again as this, at 64 kbit/s.
const BYTES_A_MS = 8;

/** A failed request. `code` is the API's, or `unreachable`, `not_our_server` or `stopped`. */
export class CloudError extends Refusal {
  constructor(message, { code, status, data }) {
    super(message);
    Object.assign(this, { name: 'CloudError', code, status, data });
  }
}

/** Whether a failed request may have been carried out all the same. */
export const wentUnanswered = (error) => ['unreachable', 'not_our_server'].includes(error.code);

// Every reply is JSON, and the server reads neither header, so they would only add bytes to each request.
export const client = axios.create({ maxRedirects: 0, validateStatus: null, headers: { Accept: false, 'User-Agent': false } });

/** Sends a request and gives its reply, whatever the status. `onMoved(bytes)` hears of each part that goes or comes. */
const transfer = async (config, { signal, onMoved, silenceMs = SILENCE_MS }) => {
  const own = new AbortController();
  const stop = () => own.abort();
  let timer;
  let over = false;
  const allow = (ms) => {
    clearTimeout(timer);
    if (!over) timer = setTimeout(stop, ms);
  };
  const onProgress = ({ bytes, loaded, upload }) => {
    allow(silenceMs + (upload ? loaded / BYTES_A_MS : 0));
    if (!over) onMoved?.(bytes);
  };

  allow(silenceMs);
  signal?.addEventListener('abort', stop);
  if (signal?.aborted) stop();
  try {
    return await client.request({ ...config, signal: own.signal, onDownloadProgress: onProgress, onUploadProgress: config.data && onProgress });
  } catch {
    if (signal?.aborted) throw new CloudError('The request was stopped.', { code: 'stopped' });
    throw new CloudError(own.signal.aborted ? 'The server took too long to answer.' : 'The server cannot be reached.', { code: 'unreachable' });
  } finally {
    over = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', stop);
  }
};

const fromSomethingElse = (status) =>
  status >= 500 && status !== 511
    ? new CloudError('The server is not answering at the moment.', { code: 'unreachable', status })
    : new CloudError('Something other than the planner’s server answered. If this Wi-Fi has a sign-in page, open it in a browser first.', {
        code: 'not_our_server',
        status,
      });

/** Calls the API at `server`, with `token` if there is one, and gives the reply's `data`. The session may also hold the options of `transfer`. */
export const request = async ({ server, token, ...watch }, method, path, { body, params, signal } = {}) => {
  const headers = token ? { Authorization: `Bearer ${token}`, 'Planner-Format': DOCUMENT_FORMAT } : {};
  const { status, data: reply } = await transfer({ baseURL: server, url: path, method, data: body, params, headers }, { ...watch, signal });
  if (status === 200 && reply?.ok === true && reply.data) return reply.data;
  if (reply?.ok === false && reply.code && reply.error) throw new CloudError(reply.error, { code: reply.code, status, data: reply.data });
  throw fromSomethingElse(status);
};
