import type { Ports } from '../app/ports';

export const createEmulatorCloud = (): Ports['cloud'] => null; // SCAFFOLD
