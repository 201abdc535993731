// The rules of what is typed to reach an account or a backup file.
import { toBase32crockford } from '@exodus/bytes/base32.js';
import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { email as optionalEmail, registeredEmail } from './entities/fields';

const SHORTEST_SECRET = 10;
const LONGEST_SECRET = 1000;

export const secretHint = () => t`${{ count: SHORTEST_SECRET }} characters or more. Four unrelated words make a strong one.`;

export const RECOVERY_CODE_BYTES = 20;

export const newCodeNeeded = () =>
  t`This account’s recovery code has been used, or never reached you. Without one that you have kept, a forgotten password loses the account.`;

export const passwordInDoubt = () =>
  t`The server did not answer, so the password may or may not have changed. Once connected, enter the same old and new passwords again: the new one then holds either way.`;

export const DELETION_WORD = 'DELETE';
export const connectToDelete = () => t`Connect to delete your cloud account`;

const inGroups = (letters) => letters.match(/.{1,4}/g)?.join('-') ?? '';

export const formatRecoveryCode = (bytes) => inGroups(toBase32crockford(bytes));

/** A code copied from paper: any case and spacing, and O, I or L where the digits 0 and 1 were meant. */
const recoveryCode = z
  .string()
  .transform((typed) =>
    inGroups(
      typed
        .toUpperCase()
        .replace(/[^A-Z0-9]/g, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1')
    )
  )
  .pipe(z.string().regex(/^\w{4}(-\w{4}){7}$/, { error: () => t`Enter all 32 letters and digits of the code.` }));

/** The keys are salted with it, so it is normalised exactly as the server does. */
const accountEmail = (rule) =>
  rule.pipe(z.string({ error: () => t`Enter your e-mail address.` })).transform((address) => address.normalize('NFC').toLowerCase());

const secret = (error) =>
  z
    .string({ error })
    .min(1, { error })
    .max(LONGEST_SECRET, { error: () => t`Keep this to 1,000 characters or fewer.` });

const tooShort = () => t`Use ${{ count: SHORTEST_SECRET }} characters or more.`;

const newSecret = secret(tooShort).min(SHORTEST_SECRET, { error: tooShort });

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;
const THIS_MACHINE = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

const server = (allowsPlainHttp) =>
  z
    .string()
    .trim()
    .regex(ADDRESS, { error: () => t`Enter an address like https://planner.example.com.`, abort: true })
    .transform((typed, context) => {
      const [, typedScheme, typedHost, port = '', path] = ADDRESS.exec(typed);
      const host = typedHost.toLowerCase();
      const isLocal = THIS_MACHINE.test(host);
      const scheme = typedScheme?.toLowerCase() ?? (isLocal ? 'http' : 'https');
      if (scheme === 'http' && !isLocal && !allowsPlainHttp)
        context.addIssue(t`Use an https address. Plain http would let others read your sign-in.`);
      return `${scheme}://${host}${port}${path}`;
    });

const deviceName = z
  .string()
  .transform((typed) => typed.replace(/\s+/g, ' ').trim())
  .pipe(
    z
      .string()
      .min(1, { error: () => t`Enter a name.` })
      .max(60, { error: () => t`Keep this to 60 characters or fewer.` })
  );

const currentPassword = secret(() => t`Enter your current password.`);

/** The rules of each account form's fields. */
export const accountForms = ({ allowsPlainHttp }) => {
  const place = { email: accountEmail(registeredEmail), server: server(allowsPlainHttp) };
  return {
    signIn: z.object({ ...place, password: secret(() => t`Enter your password.`) }),
    signUp: z.object({ ...place, email: accountEmail(optionalEmail), password: newSecret }),
    recover: z.object({ ...place, code: recoveryCode, password: newSecret }),
    changePassword: z.object({ currentPassword, password: newSecret }),
    nameDevice: z.object({ name: deviceName }),
    renewCode: z.object({ currentPassword }),
  };
};

/** Nothing can recover a mistyped passphrase, so it is typed twice. */
export const saveFileForm = z
  .object({ passphrase: newSecret, repeated: z.string() })
  .refine(({ passphrase, repeated }) => passphrase === repeated, { path: ['repeated'], error: () => t`The two passphrases differ.` });

export const openFileForm = z.object({ passphrase: secret(() => t`Enter the file’s passphrase.`) });
