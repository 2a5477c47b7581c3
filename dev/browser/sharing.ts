import type { Sharing } from '../../app/ports/sharing';

export const createBrowserSharing = (): Sharing => ({}); // SCAFFOLD
