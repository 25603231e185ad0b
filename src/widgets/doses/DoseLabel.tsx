import type {ReactNode} from 'react';
import {formatDoseDetail} from '../../features/doses/describeDose';
import type {Dose} from '../../features/doses/dose';
import {MedicineLabel} from '../medicines/MedicineLabel';

type DoseLabelProps = {dose: Dose};

export const DoseLabel = ({dose}: DoseLabelProps): ReactNode => (
  <MedicineLabel
    medicine={dose.medicine}
    form={dose.form}
    strength={dose.strength}
    detail={formatDoseDetail(dose)}
  />
);
