import { cutConnection, interfering } from '../../../test/network';
import { startTestServer } from '../../../test/server';
import { accountForms } from '../../rules/credentials';
import { client } from './http';
import { changePassword, eraseAccount, listDevices, recoverAccount, renewRecoveryCode, signIn, signOutDevice, signUp } from './cloudAccount';
import { passwordKeys } from './keys';

const forms = accountForms({ allowsPlainHttp: false });

let server, typed, session, recoveryCode, sent;
let accounts = 0;

beforeAll(async () => {
  server = await startTestServer();
  client.interceptors.request.use((config) => {
    sent.push(JSON.stringify(config.data));
    return config;
  });
});
afterAll(() => server.close());

beforeEach(async () => {
  sent = [];
  typed = { server: server.url, email: `zoë${++accounts}@example.org`, password: 'crème brûlée at nine', deviceLabel: 'iPhone' };
  ({ session, recoveryCode } = await signUp(typed));
});

const recoverWith = (code, password) => recoverAccount({ ...typed, ...forms.recover.parse({ ...typed, code, password }) });

test('another device gets the same key, however it spells the address and composes accents, and no secret travels', async () => {
  const retyped = forms.signIn.parse({
    server: server.url,
    email: ` ${typed.email.toUpperCase().normalize('NFD')} `,
    password: typed.password.normalize('NFD'),
  });
  expect((await signIn({ ...retyped, deviceLabel: 'iPad' })).accountKey).toEqual(session.accountKey);
  for (const secret of ['at nine', recoveryCode, Buffer.from(session.accountKey).toString('base64')]) expect(sent.join()).not.toContain(secret);
});

test('a wrong password, an unknown address and a taken address are told beside their fields', async () => {
  const wrong = { field: 'password', message: 'The e-mail address or the password is wrong.' };
  await expect(signIn({ ...typed, password: 'another password' })).rejects.toMatchObject(wrong);
  await expect(signIn({ ...typed, email: 'nobody@example.org' })).rejects.toMatchObject(wrong);
  await expect(signUp(typed)).rejects.toMatchObject({ field: 'email' });
});

test('changing the password needs the old one, keeps the key and signs the other devices out', async () => {
  const tablet = await signIn(typed);
  await expect(changePassword(session, { currentPassword: 'a guess', password: 'a new password' })).rejects.toMatchObject({
    field: 'currentPassword',
  });
  await changePassword(session, { currentPassword: typed.password, password: 'a new password' });
  await expect(listDevices(tablet)).rejects.toMatchObject({ code: 'password_changed' });
  await expect(signIn(typed)).rejects.toThrow('wrong');
  expect((await signIn({ ...typed, password: 'a new password' })).accountKey).toEqual(session.accountKey);
});

test('a password change whose reply is lost is asked for again, and can be repeated with the same two passwords', async () => {
  const losing = (replies, passwords) =>
    interfering(
      session,
      (request, send) => (replies-- > 0 ? send().then(cutConnection) : send()),
      () => changePassword(session, passwords)
    );
  await losing(1, { currentPassword: typed.password, password: 'a new password' });

  const passwords = { currentPassword: 'a new password', password: 'a third password' };
  await expect(losing(2, passwords)).rejects.toMatchObject({ code: 'unreachable' });
  await changePassword(session, passwords);
  expect((await signIn({ ...typed, password: 'a third password' })).accountKey).toEqual(session.accountKey);
});

test('the recovery code, copied loosely from paper, sets a new password until it is replaced', async () => {
  const recovered = await recoverWith(recoveryCode.toLowerCase().replace(/-/g, ' ').replace(/0/g, 'o').replace(/1/g, 'l'), 'a new password');
  expect(recovered.accountKey).toEqual(session.accountKey);
  await expect(listDevices(session)).rejects.toMatchObject({ status: 401 });

  const newCode = await renewRecoveryCode(recovered, { currentPassword: 'a new password' });
  await expect(recoverWith(recoveryCode, 'a third password')).rejects.toMatchObject({ field: 'code' });
  expect((await recoverWith(newCode, 'a third password')).accountKey).toEqual(session.accountKey);
});

test('one device signs another out', async () => {
  const tablet = await signIn({ ...typed, deviceLabel: 'iPad' });
  await signOutDevice(session, (await listDevices(session)).find(({ label }) => label === 'iPad').id);
  await expect(listDevices(tablet)).rejects.toMatchObject({ code: 'signed_out' });
  expect(await listDevices(session)).toMatchObject([{ label: 'iPhone', current: true }]);
});

test('deleting the account again, after a lost reply, succeeds', async () => {
  await eraseAccount(session);
  await eraseAccount(session);
  await expect(signIn(typed)).rejects.toThrow('wrong');
});

test('version 1 of the key derivation never changes', async () => {
  expect((await passwordKeys('correct horse battery', 'imogen@example.org', 1)).proof).toBe('P/PydMqESUPOv7FraDw/ny6omhHbLYAzxY0LU6/GeZ0=');
});
