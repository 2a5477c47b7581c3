import type { Notifier } from '../../app/ports/notifier';

export const createBrowserNotifier = (): Notifier => ({}); // SCAFFOLD
