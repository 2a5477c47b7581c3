export type Notifier = object; // SCAFFOLD
