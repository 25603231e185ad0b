import type {FormOrigin} from './formOrigin';
import type {MedicineFormValues} from './formValues';

export const hasNewStockCount = (values: MedicineFormValues): boolean =>
  !values.isStockTrackingStopped && values.stockQuantity.trim() !== '';

export const isStockTracked = (
  origin: FormOrigin,
  values: MedicineFormValues,
): boolean =>
  hasNewStockCount(values) ||
  (origin.wasStockTracked && !values.isStockTrackingStopped);
