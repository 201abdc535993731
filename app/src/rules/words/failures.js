// A failure that is kept, to be shown later, is `{ code, data }`, so that it follows a change of language.
import { t } from '@lingui/core/macro';
import { explain, Refusal } from '../refusal';
import { SERVER_REFUSALS } from './serverRefusals';

const WORDS = {
  ...SERVER_REFUSALS,
  stopped: () => t`The request was stopped.`,
  unreachable: ({ why }) => {
    if (why === 'silence') return t`The server took too long to answer.`;
    return why === 'gateway' ? t`The server is not answering at the moment.` : t`The server cannot be reached.`;
  },
  not_our_server: () => t`Something other than the planner’s server answered. If this Wi-Fi has a sign-in page, open it in a browser first.`,
  unsettled: ({ why }) => (why === 'server' ? t`The server kept changing during the download.` : t`Another device kept changing the same records.`),
  other_account: ({ email }) => t`The planner on this device belongs to ${email}. Sign in again to choose what happens to it.`,
  unexpected: explain,
};

/** `text` stands in where there are no words for the code, as with one of a newer server. */
export const failureOf = (error) => {
  const { code, data, message } = error;
  if (!(error instanceof Refusal)) return { code: 'unexpected', data: { message } };
  return code in WORDS ? { code, data } : { text: message };
};

/** Releases up to 1.1.0 kept a failure as its English sentence. */
export const describeFailure = (failure) => (typeof failure === 'string' ? failure : (WORDS[failure.code]?.(failure.data ?? {}) ?? failure.text));

/** Why the server did not take a record, from the code in `changeLog.parked`. */
export const describeParked = (code) => describeFailure({ code, text: code });
