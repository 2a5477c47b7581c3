import type { Network } from '../ports/network';

export const createNetwork = (): Network => ({}); // SCAFFOLD
