import { allowanceOf } from '../../../core/jobs/account';
import {
  formatUploadQuery,
  linkSchema,
  questionSchema,
  uploadPartsOf,
  uploadQuerySchema,
} from '../../../core/jobs/contract';
import { readSettings } from '../../../functions/src/settings';

test('a link must be http or https, and may be pasted with spaces around it', () => {
  expect(linkSchema.parse(' HTTPS://example.com/sermón?a=1\n')).toBe('HTTPS://example.com/sermón?a=1');
  for (const link of [
    'example.com',
    'file:///notes',
    'javascript:alert(1)',
    'https://',
    'http://a b',
    'http://[',
    '',
  ])
    expect(linkSchema.safeParse(link).error.issues[0].message).toMatch('http:// or https://');
});

test('a question has 1 to 1000 characters', () => {
  expect(
    [' ', '?', 'x'.repeat(1000), 'x'.repeat(1001)].map((text) => questionSchema.safeParse(text).success),
  ).toEqual([false, true, true, false]);
});

test('no part of an upload spans two files, and its query survives the trip', () => {
  const query = { requestId: 'abcdefgh', fileBytes: [4_000_001, 7], part: 2, durationSec: 90 };
  expect(uploadQuerySchema.parse(Object.fromEntries(new URLSearchParams(formatUploadQuery(query))))).toEqual(
    query,
  );
  expect(uploadPartsOf(query.fileBytes)).toEqual([
    { file: 0, offset: 0, length: 4_000_000 },
    { file: 0, offset: 4_000_000, length: 1 },
    { file: 1, offset: 0, length: 7 },
  ]);
});

test('an allowance renews with the month in UTC, but only for a verified email', () => {
  const user = { plan: 'free', usage: { month: '2026-12', audioSec: 6000, requests: 4 } };
  const newYear = Date.UTC(2027, 0);
  const at = (now, verified) => allowanceOf(user, readSettings({}), verified, now);
  expect(at(newYear - 1, true)).toMatchObject({
    left: { audioSec: 30_000, requests: 96 },
    renewsAt: newYear,
  });
  expect(at(newYear, true).left).toEqual({ audioSec: 36_000, requests: 100 });
  expect(at(newYear, false)).toMatchObject({ left: { audioSec: 0, requests: 6 }, renewsAt: null });
});

test.each([
  [{ WRITER_URL: 'localhost:8080' }, 'WRITER_URL'],
  [{ WRITER_URL: 'http://127.0.0.1/v1' }, 'WRITER_MODEL'],
  [{ PARALLEL_PARTS: '0' }, 'PARALLEL_PARTS'],
  [{ FREE_MINUTES: 'lots' }, 'FREE_MINUTES'],
])('the settings %j are refused by name', (environment, name) => {
  expect(() => readSettings(environment)).toThrow(name);
});
