/** The whole number in a field: undefined when it is empty, and NaN when it holds anything else. */
export function numberIn(field: string): number | undefined {
  const typed = field.normalize('NFKC').trim();
  if (typed === '') return undefined;
  return /^\d+$/.test(typed) ? Number(typed) : NaN;
}
