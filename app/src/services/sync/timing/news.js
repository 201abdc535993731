import { request } from '../../cloud/http';
import { readSession, refusesSession } from '../../cloud/session';

// Also the least time from one wait to the next, should something on the way answer at once.
const RETRY_MS = 1000;
const MOST_FAILURES = 4;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Waits on the server, one request after another, and calls `onNews(head)` whenever the account's head is no longer `since` or the
 * last one told. It ends on `signal`, on a refusal, which is also news, or when the server does not answer: polling goes on without it.
 */
export const listenForNews = async ({ since, signal, onNews }) => {
  const session = await readSession();
  for (let heard = since, failures = 0; session && !session.refused && !signal.aborted && failures < MOST_FAILURES;) {
    const spacing = pause(RETRY_MS * 2 ** failures);
    try {
      const { head } = await request(session, 'get', '/sync/news', { params: { head: heard }, signal });
      failures = 0;
      if (head === heard) await spacing;
      else onNews((heard = head));
    } catch (error) {
      if (refusesSession(error)) return onNews(null);
      if (error.status < 500) return undefined;
      failures++;
      await spacing;
    }
  }
};
