import type { PassageRef } from './passageRef';

export interface FoundReference {
  ref: PassageRef;
  /** Where its words begin and end in the text. */
  start: number;
  end: number;
}

/** Every passage that the text names, typed or spoken, in order. All of them exist. */
export const findReferences = (text: string): FoundReference[] => []; // SCAFFOLD
