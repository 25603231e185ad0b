import {parseQuantity} from '../medicines/quantity';

// These read values that have passed validation, so a failure is a programming error.

export const requireValue = <Value>(
  value: Value | null,
  fieldName: string,
): Value => {
  if (value === null) {
    throw new Error(`${fieldName} is null although the form was validated`);
  }
  return value;
};

export const readNumber = (text: string): number =>
  requireValue(parseQuantity(text), 'a parsed quantity');

export const normalizeText = (text: string): string =>
  text.trim().replace(/\s+/g, ' ');
