// The API's codes in the user's words. Each takes the reply's `data`, which an older server may not send.
import { select, t } from '@lingui/core/macro';
import { numeral } from './phrases';

const sizeOf = (bytes) => t`${{ size: numeral(bytes / 1e6, { useGrouping: false, maximumFractionDigits: 6 }) }} MB`;

const tooLarge = ({ what, limit }) => {
  if (!limit) return t`The request is too large.`;
  const size = sizeOf(limit);
  return what === 'file' ? t`A file holds at most ${size}.` : t`The request is over ${size}.`;
};

const tooMany = ({ what, retryAfter }) => {
  if (!retryAfter) return t`Too many attempts. Try again later.`;
  const minutes = Math.ceil(retryAfter / 60);
  return what === 'requests' ? t`Too many requests. Try again in ${minutes} min.` : t`Too many attempts. Try again in ${minutes} min.`;
};

export const SERVER_REFUSALS = {
  bad_request: () => t`The request cannot be read.`,
  signed_out: () => t`This device was signed out from another device.`,
  password_changed: () => t`The password was changed on another device.`,
  account_deleted: () => t`This account no longer exists on the server.`,
  unknown_token: () => t`This device is not signed in.`,
  wrong_credentials: () => t`The e-mail address, password or recovery code is wrong.`,
  signups_closed: () => t`This server does not take new accounts.`,
  not_found: ({ what }) =>
    select(what, {
      backup: 'This backup, or this part of it, is not on the server.',
      device: 'This device is not signed in to the account.',
      other: 'There is nothing at this address.',
    }),
  email_taken: () => t`An account with this e-mail address already exists.`,
  stale: () => t`Some of these records have changed on the server. Pull, merge and push again.`,
  epoch_changed: () => t`The server was put back from a copy. Pull everything, merge and push again.`,
  purged: () => t`Deletions that this device never heard of have been purged. Pull everything, merge and push again.`,
  update_needed: () =>
    t`Update the app on this device: another one has a newer version. Until then, dates here may be out of date. Your changes are kept.`,
  checkpoint_refused: () => t`The account has changed since this checkpoint was begun.`,
  part_missing: () => t`An earlier part of this backup is missing. Start the upload again.`,
  too_large: tooLarge,
  backup_too_large: ({ limit, parts }) =>
    limit ? t`A backup holds at most ${{ size: sizeOf(limit) }}, in ${parts} parts.` : t`The backup is too large.`,
  rate_limited: tooMany,
  server_error: () => t`The server failed. Try again later.`,
  unavailable: () => t`The server cannot reach its database. Try again later.`,
  account_full: ({ limit }) => (limit ? t`This account's ${{ size: sizeOf(limit) }} of storage is full.` : t`This account's storage is full.`),
  files_full: ({ limit }) =>
    limit ? t`This account's ${{ size: sizeOf(limit) }} for documents has no room for this one.` : t`This account's room for documents is full.`,
  disk_full: () => t`The server's disk is full or cannot be written. Nothing was stored.`,
  bad_row: () => t`The server cannot read it.`,
  row_too_large: () => t`It is larger than the server accepts.`,
  duplicate_row: () => t`It was sent twice.`,
};
