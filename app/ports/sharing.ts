export type Sharing = object; // SCAFFOLD
