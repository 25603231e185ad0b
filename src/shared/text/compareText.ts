/** Compares by code unit, which orders dates and times chronologically. */
export const compareText = (first: string, second: string): number => {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
};
