import type {LabReading} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';

/** `error` is a message for the user. */
type ParsedValue =
  {value: number; error?: undefined} | {value?: undefined; error: string};

/** The server's exclusive limit. */
const MAX_MAGNITUDE = 1e12;

const DECIMAL = /^(\d+[.,]?|\d*[.,]\d+)$/;
// "1,025" and "7.500" are decimals in some countries and thousands in others. "1.025" is accepted
// as a decimal, because that number cannot be typed in any other way.
const AMBIGUOUS = /^[1-9]\d{0,2}(,\d{3}|\.\d00)$/;
// Groups of two digits are the Indian form, "2,50,000".
const COMMA_GROUPED = /^\d{1,3}(,\d{2,3})*,\d{3}(\.\d+)?$/;
const POINT_GROUPED = /^\d{1,3}(\.\d{3})+(,\d+)?$/;
const SPACE_GROUPED = /^\d{1,3}( \d{3})+([.,]\d+)?$/;
const NUMBER_PAIR = /^\d+ ?\/ ?\d+$/;

/** Returns NaN for any other format. */
const parseMagnitude = (digits: string): number => {
  if (DECIMAL.test(digits) || SPACE_GROUPED.test(digits)) {
    return Number(digits.replace(/ /g, '').replace(',', '.'));
  }
  if (COMMA_GROUPED.test(digits)) {
    return Number(digits.replace(/,/g, ''));
  }
  return POINT_GROUPED.test(digits)
    ? Number(digits.replace(/\./g, '').replace(',', '.'))
    : NaN;
};

/** Returns text that `parseReadingValue` reads back as `value`. */
export const formatReadingValue = (value: number): string =>
  value.toLocaleString('en', {
    useGrouping: false,
    maximumSignificantDigits: 15,
  });

/** "5.4 mmol/L". */
export const formatReading = ({
  value,
  unit,
}: Pick<LabReading, 'value' | 'unit'>): string =>
  `${formatReadingValue(value)} ${unit}`.trim();

export const parseReadingValue = (text: string): ParsedValue => {
  const normalizedText = text.normalize('NFKC').replace(/[−–—]/, '-').trim();
  const sign = normalizedText.startsWith('-') ? -1 : 1;
  const digits = normalizedText.replace(/^[+-] */, '');
  const magnitude = parseMagnitude(digits);

  if (NUMBER_PAIR.test(digits)) {
    return {error: i18n.t('records:errors.valuePair')};
  }
  if (AMBIGUOUS.test(digits)) {
    return {
      error: i18n.t('records:errors.valueAmbiguous', {
        decimal: sign * magnitude,
        integer: sign * Number(digits.replace(/[.,]/, '')),
      }),
    };
  }
  if (Number.isNaN(magnitude)) {
    return {error: i18n.t('records:errors.valueInvalid')};
  }
  if (magnitude >= MAX_MAGNITUDE) {
    return {error: i18n.t('records:errors.valueTooLarge')};
  }
  return {value: magnitude === 0 ? 0 : sign * magnitude};
};
