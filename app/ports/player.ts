export type Player = object; // SCAFFOLD
