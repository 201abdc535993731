import axios from 'axios';
import { client } from '../src/services/cloud/http';

const overHttp = axios.getAdapter('http');
const handlers = new Map();

client.defaults.adapter = (config) => {
  const handler = handlers.get(config.headers.Authorization);
  return handler ? handler(config, () => overHttp(config)) : overHttp(config);
};

/**
 * Stands between a session and the server while `work` runs. `handler(request, send)` gives the reply, and throws for a broken
 * connection. Requests that `work` left on their way are waited for.
 */
export const interfering = async (session, handler, work) => {
  const authorization = `Bearer ${session.token}`;
  const requests = [];
  handlers.set(authorization, (...inputs) => {
    const replying = (async () => handler(...inputs))();
    requests.push(replying);
    return replying;
  });
  try {
    return await work();
  } finally {
    await Promise.allSettled(requests);
    handlers.delete(authorization);
  }
};

export const isPush = (request) => request.url === '/sync/push';

export const rowsOf = (request) => (isPush(request) ? JSON.parse(request.data).rows : []);

export const htmlReply = (request, status) => ({ config: request, status, headers: {}, data: '<!doctype html><title>Welcome</title>' });

export const cutConnection = () => Promise.reject(Object.assign(new Error('The connection was cut.'), { cut: true }));

/** The requests of one sync of `device`. `handler(request, send, index)` may interfere; the run's own failure is in `error`. */
export const recordSync = async (device, handler = (request, send) => send()) => {
  const requests = [];
  const recording = (request, send) => handler(request, send, requests.push(request) - 1);
  const error = await interfering(device.session, recording, device.sync).then(
    () => undefined,
    (failure) => failure
  );
  return { requests, error };
};
