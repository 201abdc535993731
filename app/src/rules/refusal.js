/** An error whose message is written for the user. `field` names the form field that it belongs beside. */
export class Refusal extends Error {
  constructor(message, field) {
    super(message);
    this.name = 'Refusal';
    this.field = field;
  }
}

const STORAGE_FULL = /SQLITE_FULL|disk is full|quota|no space left/i;

export const explain = (error) => {
  if (error instanceof Refusal) return error.message;
  if (STORAGE_FULL.test(error.message)) return 'This device’s storage is full. Free some space, then try again.';
  return `Something went wrong: ${error.message}`;
};
