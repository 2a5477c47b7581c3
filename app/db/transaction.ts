import type { SqlConnection } from '../ports/databases';

export async function inTransaction<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After some faults, a full disk among them, SQLite has already rolled back and refuses to again.
    await connection.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}
