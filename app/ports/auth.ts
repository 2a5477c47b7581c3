export type Auth = object; // SCAFFOLD
