export type IndexRow = object; // SCAFFOLD
