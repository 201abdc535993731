import { t } from '@lingui/core/macro';

/** An error whose message is written for the user. `field` names the form field that it belongs beside. */
export class Refusal extends Error {
  constructor(message, field) {
    super(message);
    this.name = 'Refusal';
    this.field = field;
  }
}

/** For a store that is fine, but cannot be opened from here. */
export const blocked = (title, message) => Object.assign(new Refusal(message), { title, blocked: true });

const STORAGE_FULL = /SQLITE_FULL|disk is full|quota|no space left/i;

export const explain = (error) => {
  if (error instanceof Refusal) return error.message;
  if (STORAGE_FULL.test(error.message)) return t`This device’s storage is full. Free some space, then try again.`;
  return t`Something went wrong: ${{ cause: error.message }}`;
};
