import { t } from '@lingui/core/macro';

/**
 * An error whose message is written for the user. `field` names the form field that it belongs beside. What may fail before a
 * language is loaded gives its message as a function, which is called when the message is read.
 */
export class Refusal extends Error {
  constructor(message, field) {
    const isLate = typeof message === 'function';
    super(isLate ? undefined : message);
    if (isLate) Object.defineProperty(this, 'message', { get: message });

    this.name = 'Refusal';
    this.field = field;
  }
}

/** For a store that is fine, but cannot be opened from here. `title` and `message` are functions. */
export const blocked = (title, message) => Object.assign(new Refusal(message), { title, blocked: true });

const STORAGE_FULL = /SQLITE_FULL|disk is full|quota|no space left/i;

export const explain = (error) => {
  if (error instanceof Refusal) return error.message;
  if (STORAGE_FULL.test(error.message)) return t`This device’s storage is full. Free some space, then try again.`;
  return t`Something went wrong: ${{ cause: error.message }}`;
};
