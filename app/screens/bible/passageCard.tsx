import type { ReactElement } from 'react';
import type { PassageRef } from '../../../core/scripture/passageRef';

/** A reference with its text from the bundled Bible; opens the reader. `children` are further actions. */
export const PassageCard = (props: {
  passage: PassageRef;
  caption?: string;
  children?: ReactElement | null;
}): ReactElement | null => null; // SCAFFOLD
