import type {Medicine} from '../../shared/api/types';
import {compareText} from '../../shared/text/compareText';

// On Hermes, `localeCompare` builds a platform collator for each comparison.
const collator = new Intl.Collator('en');

export const sortMedicinesByName = (medicines: Medicine[]): Medicine[] =>
  [...medicines].sort(
    (first, second) =>
      collator.compare(first.name, second.name) ||
      compareText(first.id, second.id),
  );
