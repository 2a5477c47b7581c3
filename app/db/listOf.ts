import { type SQL, sql } from 'drizzle-orm';

/** For `inArray`: any number of values as one parameter, since a statement can bind only so many. */
export const listOf = (values: (string | number)[]): SQL =>
  sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
