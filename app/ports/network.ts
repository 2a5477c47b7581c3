export type Network = object; // SCAFFOLD
