const { randomUUID } = require('node:crypto');
const bcrypt = require('bcryptjs');
const { Router } = require('express');
const { z } = require('zod');
const { Refusal } = require('../errors');
const { authenticate } = require('../middleware/authenticate');
const { base64, deviceLabel, jsonBody } = require('../middleware/input');
const { limitAttempts } = require('../middleware/limitAttempts');
const { answer } = require('../middleware/reply');
const { forgetAccount } = require('../models/attempts');
const devices = require('../models/devices');
const users = require('../models/users');

const email = z
  .string()
  .normalize()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+$/u, 'must be an e-mail address');
// bcrypt reads no further than 72 characters.
const key = base64.min(32).max(72);
const password = { kdfVersion: z.int32().min(1), signInKey: key, wrappedKey: base64.max(1024) };
const recovery = { recoveryKey: key, recoveryWrappedKey: base64.max(1024) };

const authRoutes = (context) => {
  const { db, news, now, limits, bcryptCost, signUpsOpen } = context;
  const signedIn = authenticate(context);
  const attempts = limitAttempts(context);
  const body = (fields) => jsonBody(z.object(fields), limits.smallBodyBytes);
  const codeGuarded = (fields) => [body(fields), attempts.code];
  const passwordGuarded = (fields) => [body(fields), attempts.password];
  const hash = (secret) => bcrypt.hash(secret, bcryptCost);
  // Checked in place of a missing account's hash, so that the time taken does not tell who has one.
  const nobodysHash = bcrypt.genSaltSync(bcryptCost).padEnd(60, '.');

  /** The account whose `hashName` the key matches. */
  const prove = async (req, hashName, givenKey) => {
    const user = await users.findByEmail(db, (req.user ?? req.body).email);
    if (!(await bcrypt.compare(givenKey, user?.[hashName] ?? nobodysHash))) throw new Refusal('wrong_credentials');
    await attempts.forgive(req, hashName === 'signInHash' ? 'password' : 'code');
    return { ...user, provedBy: hashName };
  };

  /** bcrypt is too slow to run under the lock, so the proof counts only if the key has not been replaced meanwhile. */
  const asProved = (proved, work) =>
    users.withLock(db, proved.id, (tx, user) => {
      if (user[proved.provedBy] !== proved[proved.provedBy]) throw new Refusal('wrong_credentials');
      return work(tx, user);
    });

  const addDevice = (tx, user, label) => devices.signIn(tx, { userId: user.id, label, now: now(), atMost: limits.devices });

  const sessionOf = (user, { token }) => ({
    token,
    userId: user.id,
    email: user.email,
    kdfVersion: user.kdfVersion,
    wrappedKey: user.wrappedKey,
    ...(user.codeDoubt && { needsNewCode: true }),
  });

  const replacePassword = async (tx, user, keptDeviceId) => {
    await users.setPassword(tx, user);
    const others = (await devices.list(tx, user.id)).filter(({ id }) => id !== keptDeviceId);
    await devices.revoke(tx, others, 'password_changed');
  };

  const signUp = async ({ body: given }) => {
    if (!signUpsOpen) throw new Refusal('signups_closed');
    const user = { ...given, id: randomUUID(), signInHash: await hash(given.signInKey), recoveryHash: await hash(given.recoveryKey), now: now() };
    return db.write(async (tx) => {
      if (!(await users.create(tx, user))) throw new Refusal('email_taken');
      const device = await addDevice(tx, user, given.deviceLabel);
      await users.setCodeDoubt(tx, user.id, device.id);
      return sessionOf(user, device);
    });
  };

  const signIn = async (req) => {
    const proved = await prove(req, 'signInHash', req.body.signInKey);
    return asProved(proved, async (tx, user) => sessionOf(user, await addDevice(tx, user, req.body.deviceLabel)));
  };

  const signOut = async ({ user }) => {
    await db.write((tx) => devices.remove(tx, user.deviceId));
    news.tell(user.id);
  };

  /** It can be sent again after a lost reply: the new key proves as much as the old one did. */
  const changePassword = async (req) => {
    const { currentSignInKey, signInKey } = req.body;
    const proved = await prove(req, 'signInHash', currentSignInKey).catch((error) =>
      error.code === 'wrong_credentials' ? prove(req, 'signInHash', signInKey) : Promise.reject(error)
    );
    const changed = { ...proved, ...req.body, signInHash: await hash(req.body.signInKey) };
    await asProved(proved, (tx) => replacePassword(tx, changed, req.user.deviceId));
    news.tell(proved.id);
  };

  const startRecovery = async (req) => {
    const { recoveryWrappedKey } = await prove(req, 'recoveryHash', req.body.recoveryKey);
    return { recoveryWrappedKey };
  };

  const finishRecovery = async (req) => {
    const proved = await prove(req, 'recoveryHash', req.body.recoveryKey);
    const changed = { ...proved, ...req.body, signInHash: await hash(req.body.signInKey), codeDoubt: 'used' };
    const device = await asProved(proved, async (tx) => {
      await replacePassword(tx, changed);
      // Guesses at the old password must not keep the owner's other devices from using the new one.
      await forgetAccount(tx, changed.email);
      await users.setCodeDoubt(tx, changed.id, changed.codeDoubt);
      return addDevice(tx, changed, req.body.deviceLabel);
    });
    news.tell(proved.id);
    return sessionOf(changed, device);
  };

  const renewRecovery = async (req) => {
    const proved = await prove(req, 'signInHash', req.body.currentSignInKey);
    const changed = { ...proved, ...req.body, recoveryHash: await hash(req.body.recoveryKey) };
    await asProved(proved, (tx) => users.setRecovery(tx, changed));
  };

  return Router()
    .post('/signup', body({ email, ...password, ...recovery, deviceLabel }), attempts.signUp, answer(signUp))
    .post('/signin', passwordGuarded({ email, signInKey: key, deviceLabel }), answer(signIn))
    .post('/signout', signedIn, answer(signOut))
    .post('/password', signedIn, passwordGuarded({ currentSignInKey: key, ...password }), answer(changePassword))
    .post('/recovery/start', codeGuarded({ email, recoveryKey: key }), answer(startRecovery))
    .post('/recovery/finish', codeGuarded({ email, recoveryKey: key, ...password, deviceLabel }), answer(finishRecovery))
    .post('/recovery/renew', signedIn, passwordGuarded({ currentSignInKey: key, ...recovery }), answer(renewRecovery));
};

module.exports = { authRoutes };
