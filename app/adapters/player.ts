import type { Player } from '../ports/player';

export const createPlayer = (): Player => ({}); // SCAFFOLD
