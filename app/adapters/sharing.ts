import type { Sharing } from '../ports/sharing';

export const createSharing = (): Sharing => ({}); // SCAFFOLD
