import type { Notifier } from '../ports/notifier';

export const createNotifier = (): Notifier => ({}); // SCAFFOLD
