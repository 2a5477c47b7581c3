import type { Database } from 'better-sqlite3';

export function addScanIndex(database: Database): void {} // SCAFFOLD
