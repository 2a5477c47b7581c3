import { createClock } from '../../../app/adapters/clock';

const JOINED_WITHIN_MS = 19 * 86_400_000;
const REMEMBERED = 32;

afterEach(() => jest.restoreAllMocks());

test('each reading of the clock asks for the zone of a date that Hermes cannot have remembered', () => {
  const asking = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  const clock = createClock();

  for (let reading = 0; reading < 200; reading++) {
    const remembered = [...asking.mock.contexts.slice(-REMEMBERED), clock.now()];
    const asked = asking.mock.contexts[reading];
    expect(Math.min(...remembered.map((date) => Math.abs(date - asked)))).toBeGreaterThan(JOINED_WITHIN_MS);
  }
});
