import type {DoseUnit, Medicine} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';

export const formatDoseUnit = (quantity: number, unit: DoseUnit): string =>
  i18n.t(`unit.${unit}`, {
    ns: 'dosage',
    count: quantity > 0 && quantity < 1 ? 1 : quantity,
  });

/** "half a tablet", "0.5 mL" or "18 units". */
export const formatDose = (quantity: number, unit: DoseUnit): string =>
  quantity === 0.5 && unit === 'tablet'
    ? i18n.t('halfTablet', {ns: 'dosage'})
    : `${quantity} ${formatDoseUnit(quantity, unit)}`;

/** "1 drop, after food, left eye". */
export const formatDoseDirections = (
  quantity: number,
  unit: DoseUnit,
  {mealRelation, instructions}: Pick<Medicine, 'mealRelation' | 'instructions'>,
): string =>
  [
    formatDose(quantity, unit),
    mealRelation !== 'any' &&
      i18n.t(`mealRelation.${mealRelation}`, {ns: 'dosage'}),
    instructions,
  ]
    .filter(Boolean)
    .join(', ');

/** "Metformin 500 mg". */
export const formatMedicineName = (
  name: string,
  strength: string | null,
): string => (strength ? `${name} ${strength}` : name);

/** Keeps "500 mg" on one line. A longer word may still wrap, since it can fill a line alone. */
export const joinNumbersToUnits = (text: string): string =>
  text.replace(/(\d) (?=[a-zµ]{1,8}\b)/gi, '$1\u00A0');
