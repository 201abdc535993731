import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env, and only the real one moves the clock's zone.
const { env } = runInThisContext('process');
const homeZone = env.TZ;

/** Changes the device's zone until the end of the test. */
export const travelTo = (zone) => {
  env.TZ = zone;
};

afterEach(() => {
  if (homeZone) env.TZ = homeZone;
  else delete env.TZ;
});
