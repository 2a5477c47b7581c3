import type { Database } from 'better-sqlite3';

export function addBible(database: Database): void {} // SCAFFOLD
