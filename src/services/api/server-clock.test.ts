import { getServerTime, serverClock, synchronizeServerClock } from './server-clock';

jest.useFakeTimers({ now: new Date('2027-01-12T18:00:00Z') });

beforeEach(() => serverClock.setState({ offsetMs: 0 }));

it("follows the Date header when the phone's clock is wrong", () => {
  synchronizeServerClock('Tue, 12 Jan 2027 18:20:00 GMT');

  expect(getServerTime()).toEqual(new Date('2027-01-12T18:20:00Z'));
});

it.each([
  ['a difference of one second', 'Tue, 12 Jan 2027 17:59:59 GMT'],
  ['a malformed header', 'soon'],
  ['a missing header', undefined],
])('ignores %s', (_name, dateHeader) => {
  synchronizeServerClock(dateHeader);

  expect(getServerTime()).toEqual(new Date('2027-01-12T18:00:00Z'));
});
