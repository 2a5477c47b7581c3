import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Media that no row uses any more. Only a file listed here is ever swept away. */
export const discardedFiles = sqliteTable('discarded_files', { uri: text().primaryKey() });
