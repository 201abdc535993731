// Carries the app's requests to the real server on Node's own client, as axios's would be a fifth of a history's cost.
import http from 'http';
import { client } from '../../src/services/cloud/http';

const handlers = new Map();

const sendByAxios = client.request;

const sendJson = ({ baseURL, url, method, params = {}, data, headers }) =>
  new Promise((resolve, reject) => {
    const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value !== null && value !== undefined));
    const onReply = (reply) => {
      let text = '';
      reply.setEncoding('utf8').on('data', (piece) => (text += piece));
      reply.on('end', () => resolve({ status: reply.statusCode, data: JSON.parse(text) }));
    };
    const options = { method, headers: { ...headers, 'Content-Type': 'application/json' } };
    http
      .request(`${baseURL}${url}?${query}`, options, onReply)
      .on('error', reject)
      .end(data && JSON.stringify(data));
  });

const send = (request) => (request.url.startsWith('/files/') ? sendByAxios : sendJson)(request);

client.request = (request) => (handlers.get(request.headers.Authorization) ?? send)(request);

/** While `work` runs, `handler(request, send)` answers a session's requests. Those that `work` left on their way are waited for. */
export const interfering = async ({ token }, handler, work) => {
  const replies = [];
  handlers.set(`Bearer ${token}`, (request) => replies[replies.push(handler(request, () => send(request))) - 1]);
  try {
    return await work();
  } finally {
    await Promise.allSettled(replies);
    handlers.clear();
  }
};

export const cutConnection = () => Promise.reject(Object.assign(new Error('The connection was cut.'), { cut: true }));
