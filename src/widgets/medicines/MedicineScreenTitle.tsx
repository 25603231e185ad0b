import {compact, lowerFirst} from 'es-toolkit';
import type {ReactNode} from 'react';
import {
  formatMedicineName,
  joinNumbersToUnits,
} from '../../features/medicines/formatDose';
import {ScreenTitle} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';
import type {MedicineProps} from './useMedicine';

type MedicineScreenTitleProps = MedicineProps & {
  title: string;
  subtitle?: string;
};

/** A screen title under the line "Metformin 500 mg, for Dad". */
export const MedicineScreenTitle = ({
  data,
  overview: {medicine, version},
  ...titleProps
}: MedicineScreenTitleProps): ReactNode => {
  const {forLabel} = useMemberLabels(data.member);
  const overline = compact([
    joinNumbersToUnits(formatMedicineName(medicine.name, version.strength)),
    forLabel && lowerFirst(forLabel),
  ]).join(', ');
  return <ScreenTitle overline={overline} {...titleProps} />;
};
