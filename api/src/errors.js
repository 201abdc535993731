// The app words each code itself, from the reply's `data`: see app/src/rules/words/serverRefusals.js.
const REFUSALS = {
  bad_request: [400, 'The request cannot be read.'],
  signed_out: [401, 'This device was signed out from another device.'],
  password_changed: [401, 'The password was changed on another device.'],
  account_deleted: [401, 'This account no longer exists on the server.'],
  unknown_token: [401, 'This device is not signed in.'],
  wrong_credentials: [403, 'The e-mail address, password or recovery code is wrong.'],
  signups_closed: [403, 'This server does not take new accounts.'],
  not_found: [404, 'There is nothing at this address.'],
  email_taken: [409, 'An account with this e-mail address already exists.'],
  stale: [409, 'Some of these records have changed on the server. Pull, merge and push again.'],
  epoch_changed: [409, 'The server was put back from a copy. Pull everything, merge and push again.'],
  purged: [409, 'Deletions that this device never heard of have been purged. Pull everything, merge and push again.'],
  update_needed: [
    409,
    'Update the app on this device: another one has a newer version. Until then, dates here may be out of date. Your changes are kept.',
  ],
  checkpoint_refused: [409, 'The account has changed since this checkpoint was begun.'],
  part_missing: [409, 'An earlier part of this backup is missing. Start the upload again.'],
  too_large: [413, 'The request is too large.'],
  backup_too_large: [413, 'The backup is too large.'],
  rate_limited: [429, 'Too many attempts. Try again later.'],
  server_error: [500, 'The server failed. Try again later.'],
  unavailable: [503, 'The server cannot reach its database. Try again later.'],
  account_full: [507, "This account's storage is full."],
  files_full: [507, "This account's room for documents is full."],
  disk_full: [507, "The server's disk is full or cannot be written. Nothing was stored."],
};

/** An answer that the API gives on purpose. docs/api.md lists the codes. */
class Refusal extends Error {
  constructor(code, { message, data } = {}) {
    const [status, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage);
    Object.assign(this, { code, status, data });
  }
}

/** A reason not to start that the operator can mend, told in one line. */
class StartError extends Error {}

/** What either database's driver threw, with the database's own `code`, and the `refusal` that explains it to a client, if any does. */
class DatabaseFailure extends Error {
  constructor(cause, code, refusal) {
    super(cause.message);
    Object.assign(this, { code, refusal });
  }
}

/** For the log. A database's message can quote the values of a statement, so only its code is kept. */
const describeFailure = (error) => {
  if (!(error instanceof DatabaseFailure)) return error.stack;
  const frames = error.stack.split('\n').filter((line) => line.startsWith('    at '));
  return [`The database failed: ${error.code ?? 'no connection'}`, ...frames].join('\n');
};

module.exports = { DatabaseFailure, REFUSALS, Refusal, StartError, describeFailure };
