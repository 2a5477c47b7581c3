import { getTableName, is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { memoize } from 'es-toolkit/function';
import * as schema from './schema';

const READ = /\b(?:from|join)\s+"?(\w+)/gi;
const WRITE = /\b(into|update|delete\s+from)\s+"?(\w+)/i;

export const allTables = (): SQLiteTable[] =>
  Object.values<unknown>(schema).filter((value) => is(value, SQLiteTable));

const tablesReferringTo = memoize((name: string): string[] =>
  allTables()
    .map(getTableConfig)
    .filter(({ foreignKeys }) =>
      foreignKeys.some((key) => getTableName(key.reference().foreignTable) === name),
    )
    .map((table) => table.name),
);

/** Values are always bound, so a statement's text holds only our own SQL. */
export const tablesRead = (sql: string): string[] => Array.from(sql.matchAll(READ), (match) => match[1]!);

/** The table that a statement changes, with those that a delete cascades to. */
export function tablesWritten(sql: string): string[] {
  const [, verb = '', table] = WRITE.exec(sql) ?? [];
  if (!table) return [];
  return /^delete/i.test(verb) ? [table, ...tablesReferringTo(table)] : [table];
}
