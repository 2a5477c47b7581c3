import type { PassageRef } from './passageRef';

/** The passages meant when all that was typed in a search box is a reference; otherwise none. */
export const parseReferenceQuery = (query: string): PassageRef[] => []; // SCAFFOLD
