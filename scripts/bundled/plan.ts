import type { Database } from 'better-sqlite3';

export function addPlan(database: Database): void {} // SCAFFOLD
