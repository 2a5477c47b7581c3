import Sqlite from 'better-sqlite3';
import { bundledDb } from '../../../app/db/bundled';
import { listMonthDays, saveJournal, saveReflectionDay } from '../../../app/db/reflectionDays';
import { reflectionDays } from '../../../app/db/schema';
import { countCompletedDays, streakOn } from '../../../app/db/streak';
import { completeReflection } from '../../../app/workflows/reflection/completeReflection';
import { currentReflection } from '../../../app/workflows/reflection/currentReflection';
import { connectTo } from '../../../dev/node/databases';
import { addPlan } from '../../../scripts/bundled/plan';
import { testContext } from '../../support/ports';

const january = (day, hour = 9, minute = 0) => new Date(2027, 0, day, hour, minute);
const allDays = ({ library }) => library.db.select().from(reflectionDays).orderBy(reflectionDays.date);

/** The app was first used on January 10. */
async function writeAt(context, moment, journal) {
  context.clock.set(moment);
  const reflection = await currentReflection(context);
  await saveJournal(context.library.db, reflection, journal, moment);
  return reflection;
}

test('the plan moves on with the calendar, whether or not a day was opened', async () => {
  const context = await testContext();
  const planDayAt = async (moment) => {
    context.clock.set(moment);
    return (await currentReflection(context)).dayIndex;
  };
  expect(await planDayAt(january(10, 23, 59))).toBe(0);
  expect(await planDayAt(january(11, 0, 0))).toBe(1);
  expect(await planDayAt(january(10 + 364 + 3))).toBe(3);
  expect(await planDayAt(january(8))).toBe(362);
});

test('reaching Prayer and writing in the journal do not complete a day', async () => {
  const context = await testContext();
  const { db } = context.library;
  const reflection = await writeAt(context, january(10), 'Be still');
  await saveReflectionDay(db, reflection, { step: 'prayer' }, january(10));

  expect((await currentReflection(context)).saved).toMatchObject({ step: 'prayer', journal: 'Be still' });
  expect(await streakOn(db, '2027-01-10')).toBe(0);
  expect(await countCompletedDays(db)).toBe(0);
});

test('begun at 23:55 and completed at 00:05, it counts once, for the new date, with its journal', async () => {
  const context = await testContext();
  await writeAt(context, january(10, 23, 55), 'Late thoughts');

  context.clock.set(january(11, 0, 5));
  const resumed = await currentReflection(context);
  expect(resumed).toMatchObject({ date: '2027-01-10', dayIndex: 0 });
  await Promise.all([completeReflection(context, resumed), completeReflection(context, resumed)]);

  expect(await allDays(context)).toMatchObject([
    { date: '2027-01-11', dayIndex: 0, journal: 'Late thoughts', completedAt: +january(11, 0, 5) },
  ]);
});

test.each([
  ['set aside in the afternoon', january(10, 15), january(11, 0, 5)],
  ['left open overnight', january(10, 23, 55), january(11, 7)],
])('a reflection %s gives way to the new day, and its journal can still be read', async (_, begun, later) => {
  const context = await testContext();
  await writeAt(context, begun, 'Unfinished');
  context.clock.set(later);

  expect(await currentReflection(context)).toMatchObject({ date: '2027-01-11', dayIndex: 1, saved: null });
  expect(await listMonthDays(context.library.db, '2027-01')).toMatchObject([
    { date: '2027-01-10', journal: 'Unfinished', completedAt: null },
  ]);
});

test('completing onto a date that is complete already keeps that day and both journals', async () => {
  const context = await testContext();
  await completeReflection(context, await writeAt(context, january(10), 'Before the flight'));
  const nextDay = await writeAt(context, january(11), 'In the air');

  context.clock.set(january(10, 20));
  await completeReflection(context, nextDay);

  expect(await allDays(context)).toMatchObject([
    {
      date: '2027-01-10',
      dayIndex: 0,
      completedAt: +january(10),
      journal: 'Before the flight\n\nIn the air',
    },
  ]);
});

test('a day that was begun keeps its item when the plan grows', async () => {
  const context = await testContext();
  const before = await writeAt(context, january(10 + 364), 'A second year');

  const longer = new Sqlite(':memory:');
  addPlan(longer);
  longer.exec(`INSERT INTO plan_items VALUES (364, 'New', 43003016016, 'Teaching', 'Prayer')`);
  const updated = { ...context, bundled: bundledDb({ openBundled: async () => connectTo(longer) }) };

  expect(await currentReflection(updated)).toMatchObject({ dayIndex: 0, teaching: before.teaching });
  await context.library.db.delete(reflectionDays);
  expect(await currentReflection(updated)).toMatchObject({ dayIndex: 364 });
});

test('a day that was only opened, or whose journal was emptied, is not on the calendar', async () => {
  const context = await testContext();
  await writeAt(context, january(10), 'Oops');
  await writeAt(context, january(10), ' \n');
  expect(await listMonthDays(context.library.db, '2027-01')).toEqual([]);
});
