import fc from 'fast-check';
import { travelTo } from '../../../test/travel';
import { followZone, fromWall, toWall } from './zone';

const ZONES = ['America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'Europe/London'];
const QUARTER_HOUR = 900000;
const AWKWARD = ['2027-03-14T02:30Z', '2027-11-07T01:30Z', '2027-09-26T02:30Z', '2027-04-04T02:30Z', '2027-03-01T00:00Z'].map(Date.parse);

const expectSameAsDate = () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e6 }).map((quarters) => Date.UTC(2020, 0) + quarters * QUARTER_HOUR),
      (ms) => {
        const local = new Date(ms);
        expect(toWall(ms)).toBe(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate(), local.getHours(), local.getMinutes()));
        expect(fromWall(ms)).toBe(Date.parse(local.toISOString().slice(0, -1)));
      }
    ),
    { seed: 1, examples: AWKWARD.map((ms) => [ms]) }
  );

afterEach(() => jest.restoreAllMocks());

test.each(ZONES)('agrees with the clock in %s', (zone) => {
  travelTo(zone);
  followZone(() => zone);
  expectSameAsDate();
});

test.each(ZONES)('follows a flight to %s, though Date stays behind as on Hermes', (zone) => {
  let present = 'Asia/Tokyo';
  followZone(() => present);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);
  travelTo((present = zone));
  expectSameAsDate();
});
