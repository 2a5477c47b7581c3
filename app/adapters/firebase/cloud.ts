import type { Ports } from '../../ports';

export const cloudFromEnvironment = (): Ports['cloud'] => null; // SCAFFOLD
