// What befalls the server or a device, between its user's actions.
import { DAY_MS, HOUR_MS } from '../../src/rules/calendar/milliseconds';
import { dropUnnamedFiles } from '../../src/services/attachments/holdings';
import { enterAccount, leaveAccount } from '../../src/services/cloud/membership';
import { leaveCheckpointIfDue } from '../../src/services/sync/checkpoints';
import { purgeTombstones } from '../../src/services/sync/purge';
import { readScreen } from './screen';

const signOutAndIn = (removing) => async (world, device) => {
  const session = world.spare.again;
  if (!session) return;
  delete world.spare.again;
  if (removing) {
    await device.sync();
    world.oracle.keepOnlyWhatIsOn(await Promise.all(world.devices.filter((other) => other !== device).map(readScreen)));
  }
  await leaveAccount(device.store, { removing });
  await enterAccount(device.store, session);
  Object.assign(device, { form: undefined }).useSession(session);
};

export const leaveCheckpoint = async (world, device) => {
  world.wait(HOUR_MS);
  await leaveCheckpointIfDue(device.store, device.session, { ...(await device.sync()), worthwhile: 1 });
};

export const EVENTS = {
  monthsPass: async (world, device) => {
    for (let month = 0; month < 5; month++) {
      await purgeTombstones(device.store);
      await dropUnnamedFiles(device.store);
      // A file goes a month after the last tombstone that lists it.
      if (month === 4) await world.server.purge();
      world.wait(31 * DAY_MS);
    }
    await world.server.purge();
    world.oracle.ninetyDaysPassed(world);
  },
  copyServer: ({ server, mayRollBack }) => mayRollBack && server.takeCopy(),
  rollBackServer: ({ server }) => server.rollBack(),
  cloneDevice: (world, device) => world.cloneDevice(device),
  relaunch: (world, device) => device.launch(),
  leaveCheckpoint,
  signOutAndIn: signOutAndIn(false),
  removeDataAndSignIn: signOutAndIn(true),
};
