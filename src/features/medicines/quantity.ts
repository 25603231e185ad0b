const THOUSANDTHS_PER_UNIT = 1000;

/** Quantities are added as integer thousandths, since 0.1 + 0.2 is not 0.3 in binary. */
export const convertToThousandths = (quantity: number): number =>
  Math.round(quantity * THOUSANDTHS_PER_UNIT);

export const convertFromThousandths = (thousandths: number): number =>
  thousandths / THOUSANDTHS_PER_UNIT;

const DECIMAL = /^(\d+[.,]?|\d*[.,]\d{1,3})$/;
// "1,000" and "1.000" mean one in some countries and a thousand in others.
const AMBIGUOUS_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*\/\s*(\d+)$/;

/** Rewrites "1½" as "1 1/2" and full-width digits as ASCII. */
const normalizeQuantityText = (text: string): string =>
  text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/\u2044/g, '/')
    .trim();

const parseFraction = (text: string): number | null => {
  const [, whole = '0', numerator, denominator] = FRACTION.exec(text) ?? [];
  const thousandths =
    (Number(numerator) * THOUSANDTHS_PER_UNIT) / Number(denominator);
  // An improper fraction is refused because "11/2" is usually a mistyped "1 1/2".
  if (!Number.isInteger(thousandths) || thousandths >= THOUSANDTHS_PER_UNIT) {
    return null;
  }
  return convertFromThousandths(
    convertToThousandths(Number(whole)) + thousandths,
  );
};

/** Returns null when `text` is invalid, ambiguous or finer than a thousandth. */
export const parseQuantity = (text: string): number | null => {
  const normalizedText = normalizeQuantityText(text);
  if (AMBIGUOUS_DECIMAL.test(normalizedText)) {
    return null;
  }
  return DECIMAL.test(normalizedText)
    ? Number(normalizedText.replace(',', '.'))
    : parseFraction(normalizedText);
};

/** Returns text that `parseQuantity` reads back as `quantity`. */
export const formatQuantityInput = (quantity: number): string => {
  const text = String(quantity);
  return AMBIGUOUS_DECIMAL.test(text) ? `0${text}` : text;
};
