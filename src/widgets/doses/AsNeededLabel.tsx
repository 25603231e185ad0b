import type {ReactNode} from 'react';
import type {AsNeededMedicine} from '../../features/doses/asNeededDoses';
import {formatDoseDirections} from '../../features/medicines/formatDose';
import {MedicineLabel} from '../medicines/MedicineLabel';

export const AsNeededLabel = ({
  medicine,
  version: {form, strength, asNeededDoseQty, doseUnit},
}: AsNeededMedicine): ReactNode => (
  <MedicineLabel
    medicine={medicine}
    form={form}
    strength={strength}
    detail={
      asNeededDoseQty === null
        ? (medicine.instructions ?? undefined)
        : formatDoseDirections(asNeededDoseQty, doseUnit, medicine)
    }
  />
);
