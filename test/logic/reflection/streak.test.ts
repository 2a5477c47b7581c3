import { range } from 'es-toolkit';
import fc from 'fast-check';
import { saveJournal } from '../../../app/db/reflectionDays';
import { reflectionDays } from '../../../app/db/schema';
import { streakOn } from '../../../app/db/streak';
import { completeReflection } from '../../../app/workflows/reflection/completeReflection';
import { currentReflection } from '../../../app/workflows/reflection/currentReflection';
import { localDateOf } from '../../../core/localDate';
import { createNodeDatabases } from '../../../dev/node/databases';
import { testContext } from '../../support/ports';
import { travelTo } from '../../support/timeZone';

const HOUR = 3_600_000;

let context;
beforeEach(async () => {
  context = await testContext({ databases: createNodeDatabases() });
});

const check = (numRuns, ...property) => fc.assert(fc.asyncProperty(...property), { seed: 7, numRuns });
const streakNow = () => streakOn(context.library.db, localDateOf(context.clock.now()));
const completeNow = async () => completeReflection(context, await currentReflection(context));

async function installAt(moment) {
  context.clock.set(moment);
  await context.library.db.delete(reflectionDays);
  await context.preferences.reset();
}

function daysBefore(date, days) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1, day - days)).toISOString().slice(0, 10);
}

/** The rule as it is stated, one date at a time. */
function expectedStreak(completed, today) {
  const last = completed.has(today) ? today : daysBefore(today, 1);
  let days = 0;
  while (completed.has(daysBefore(last, days))) days++;
  return days;
}

test('any history of runs and gaps gives the streak that counting back gives', () => {
  const runLength = fc.oneof(fc.nat(40), fc.constantFrom(255, 256, 257, 258, 272, 273, 513));
  return check(
    60,
    fc.array(runLength, { maxLength: 3 }),
    fc.integer({ min: -2, max: 20 }),
    async (runs, back) => {
      const rows = runs
        .flatMap((length) => [...Array(length).fill(1), null])
        .map((completedAt, ago) => ({ date: daysBefore('2028-03-05', ago), completedAt }));
      await installAt(new Date(2020, 0, 1));
      if (rows.length > 0) {
        const days = rows.map((row) => ({ ...row, dayIndex: 0, step: 'prayer', updatedAt: 1 }));
        await context.library.db.insert(reflectionDays).values(days);
      }

      const today = daysBefore('2028-03-05', back);
      const completed = new Set(rows.filter(({ completedAt }) => completedAt).map(({ date }) => date));
      expect(await streakOn(context.library.db, today)).toBe(expectedStreak(completed, today));
    },
  );
});

test.each([
  ['a 23-hour day', 'America/New_York', [2027, 2, 14], 23],
  ['a 25-hour day', 'America/New_York', [2027, 10, 7], 25],
  ['a day with no midnight', 'America/Sao_Paulo', [2018, 10, 4], 23],
  ['a day with two last hours', 'America/Sao_Paulo', [2019, 1, 16], 25],
])('across %s, the streak and the plan each gain one a day', (_, zone, [year, month, day], hours) => {
  travelTo(zone);
  expect(new Date(year, month, day + 1) - new Date(year, month, day)).toBe(hours * HOUR);

  const minuteOfDay = fc.oneof(fc.nat(1439), fc.constantFrom(0, 1439));
  return check(15, fc.array(minuteOfDay, { minLength: 5, maxLength: 5 }), async (minutes) => {
    await installAt(new Date(year, month, day - 2));
    for (const index of range(5)) {
      context.clock.set(new Date(year, month, day - 2 + index, 0, minutes[index]));
      expect(await streakNow()).toBe(index);
      expect((await currentReflection(context)).dayIndex).toBe(index);
      await completeNow();
      expect(await streakNow()).toBe(index + 1);
    }
  });
});

describe('over the date line', () => {
  async function completeIn(zone, moment) {
    travelTo(zone);
    context.clock.set(moment);
    await completeNow();
    return streakNow();
  }

  test('a date lived twice counts once', async () => {
    expect(await completeIn('Pacific/Auckland', '2027-01-11T08:00+13:00')).toBe(1);
    expect(await completeIn('Pacific/Honolulu', '2027-01-11T08:00-10:00')).toBe(1);
    expect(await completeIn('Pacific/Honolulu', '2027-01-12T08:00-10:00')).toBe(2);
  });

  test('a date skipped in flight is not a completed one', async () => {
    expect(await completeIn('Pacific/Honolulu', '2027-01-11T20:00-10:00')).toBe(1);
    expect(await completeIn('Pacific/Auckland', '2027-01-13T08:00+13:00')).toBe(1);
  });
});

test('through travel, clocks set back and midnights, only dates of completion count and no journal is lost', () => {
  const zones = ['Pacific/Kiritimati', 'Pacific/Auckland', 'Pacific/Pago_Pago', 'America/Los_Angeles'];
  const event = fc.oneof(
    fc.record({ minutes: fc.constantFrom(10, 200, 700, 1440, 1440, -10, -1440, -3000) }),
    fc.record({ zone: fc.constantFrom(...zones) }),
    fc.constant('write'),
    fc.constant('complete'),
  );

  return check(80, fc.array(event, { minLength: 10, maxLength: 30 }), async (events) => {
    let zone = 'America/Los_Angeles';
    travelTo(zone);
    await installAt('2027-03-12T23:55-08:00');
    const completed = new Set();
    const written = [];
    let open = null;

    for (const next of events) {
      if (next.minutes) context.clock.advance(next.minutes * 60_000);
      if (next.zone) travelTo((zone = next.zone));
      const today = context.clock.now().toLocaleDateString('sv-SE', { timeZone: zone });

      if (next === 'write') {
        const reflection = await currentReflection(context);
        const line = `<${written.length}>`;
        await saveJournal(
          context.library.db,
          reflection,
          (reflection.saved?.journal ?? '') + line,
          context.clock.now(),
        );
        written.push(line);
        open = reflection.saved?.completedAt ? null : reflection;
      }
      if (next === 'complete' && open) {
        await completeReflection(context, open);
        completed.add(today);
        open = null;
      }
      expect(await streakNow()).toBe(expectedStreak(completed, today));
    }

    const days = await context.library.db.select().from(reflectionDays);
    expect(new Set(days.filter(({ completedAt }) => completedAt).map(({ date }) => date))).toEqual(completed);
    expect(days.flatMap(({ journal }) => journal.match(/<\d+>/g)).sort()).toEqual(written.sort());
  });
});
