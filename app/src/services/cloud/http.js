import { utf8toString } from '@exodus/bytes/utf8.js';
import axios from 'axios';
import { DOCUMENT_FORMAT } from '../../rules/documents/document';
import { Refusal } from '../../rules/refusal';
import { describeFailure } from '../../rules/words/failures';

// A request may take any time while it moves. It is given up after this long in which nothing did.
const SILENCE_MS = 60000;
// What has been handed to the system counts as sent, and may need as long again as this, at 64 kbit/s.
const BYTES_A_MS = 8;

const BYTES = 'application/octet-stream';

/** A failed request. `code` is the API's, or one of the app's own in rules/words/failures.js. `text` is the server's English. */
export class CloudError extends Refusal {
  constructor(code, { status, data, text } = {}) {
    super(describeFailure({ code, data, text }));
    Object.assign(this, { name: 'CloudError', code, status, data });
  }
}

/** Whether a failed request may have been carried out all the same. */
export const wentUnanswered = (error) => ['unreachable', 'not_our_server'].includes(error.code);

// The server reads neither header, so they would only add bytes to each request.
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
  const onUploadProgress = ({ bytes, loaded }) => {
    allow(silenceMs + loaded / BYTES_A_MS);
    if (!over) onMoved?.(bytes);
  };
  let counted = 0;
  const onDownloadProgress = ({ loaded, event }) => {
    allow(silenceMs);
    // On Android, `loaded` stands still while a text grows.
    const arrived = Math.max(loaded, event?.target?.response?.length ?? 0);
    if (!over) onMoved?.(arrived - counted);
    counted = arrived;
  };

  allow(silenceMs);
  signal?.addEventListener('abort', stop);
  if (signal?.aborted) stop();
  try {
    return await client.request({ ...config, signal: own.signal, onDownloadProgress, onUploadProgress: config.data && onUploadProgress });
  } catch {
    if (signal?.aborted) throw new CloudError('stopped');
    throw new CloudError('unreachable', own.signal.aborted ? { data: { why: 'silence' } } : {});
  } finally {
    over = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', stop);
  }
};

const fromSomethingElse = (status) =>
  status >= 500 && status !== 511
    ? new CloudError('unreachable', { status, data: { why: 'gateway' } })
    : new CloudError('not_our_server', { status });

const jsonIn = (bytes) => {
  try {
    return JSON.parse(utf8toString(bytes));
  } catch {
    return undefined;
  }
};

/**
 * Calls the API at `server`, with `token` if there is one, and gives the reply's `data`. The session may also hold the options of `transfer`.
 * A file's chunk is sent as `bytes`, and asked for with `givesBytes`.
 */
export const request = async ({ server, token, ...watch }, method, path, { body, bytes, givesBytes, params, signal } = {}) => {
  const headers = token ? { Authorization: `Bearer ${token}`, 'Planner-Format': DOCUMENT_FORMAT } : {};
  const config = { baseURL: server, url: path, method, data: body, params, headers, responseType: givesBytes ? 'arraybuffer' : undefined };
  // Of a view, axios would send all of the buffer behind it.
  if (bytes) Object.assign(config, { data: new Uint8Array(bytes).buffer, headers: { ...headers, 'Content-Type': BYTES } });
  const { status, data, headers: replied } = await transfer(config, { ...watch, signal });
  if (givesBytes && status === 200 && replied['content-type'] === BYTES) return new Uint8Array(data);
  const reply = givesBytes ? jsonIn(new Uint8Array(data)) : data;
  if (status === 200 && reply?.ok === true && reply.data) return reply.data;
  if (reply?.ok === false && reply.code && reply.error) throw new CloudError(reply.code, { status, data: reply.data, text: reply.error });
  throw fromSomethingElse(status);
};
