export type PhotoSource = object; // SCAFFOLD
