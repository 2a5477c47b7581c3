import { timeEntryOf, timeEntrySchema } from '../../../core/reflection/timeEntry';

test('every minute of the day reads back from its fields, on both clocks', () => {
  for (let minutes = 0; minutes < 24 * 60; minutes++) {
    const time = { hour: Math.floor(minutes / 60), minute: minutes % 60 };
    for (const twelveHours of [true, false])
      expect(timeEntrySchema.parse(timeEntryOf(time, twelveHours))).toEqual(time);
  }
});

test.each([
  ['12', '05', 'AM', 0, 5],
  ['12', '5', 'PM', 12, 5],
  [' 07', '', 'PM', 19, 0],
  ['19', '30', 'AM', 19, 30],
  ['0', '15', 'PM', 0, 15],
  ['６', '４５', null, 6, 45],
])('“%s”:“%s” %s is %i:%i', (hour, minute, half, wantedHour, wantedMinute) => {
  expect(timeEntrySchema.parse({ hour, minute, half })).toEqual({ hour: wantedHour, minute: wantedMinute });
});

test.each([
  ['', '00', 'hour'],
  ['24', '00', 'hour'],
  ['-1', '00', 'hour'],
  ['7', '60', 'minute'],
  ['7', '.5', 'minute'],
])('“%s”:“%s” is refused at its %s', (hour, minute, field) => {
  expect(timeEntrySchema.safeParse({ hour, minute, half: 'AM' }).error.issues).toMatchObject([
    { path: [field] },
  ]);
});
