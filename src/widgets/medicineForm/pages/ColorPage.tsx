import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MEDICINE_COLORS} from '../../../features/medicineForm/formOrigin';
import {ListCard, RadioRow} from '../../../shared/ui';
import {medicineGlyphs} from '../../medicines/medicineGlyphs';
import type {FormPageProps} from '../formPageProps';

export const ColorPage = ({values, setValues}: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  return (
    <ListCard>
      {MEDICINE_COLORS.map(color => (
        <RadioRow
          key={color}
          icon={medicineGlyphs[values.form]}
          iconColor={color}
          title={t(`colors.${color}`)}
          isSelected={color === values.color}
          onPress={() => setValues({color})}
        />
      ))}
    </ListCard>
  );
};
