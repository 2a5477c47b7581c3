import type { ReactElement } from 'react';

/** Home’s feature card. */
export const ReflectionCard = (): ReactElement | null => null; // SCAFFOLD
