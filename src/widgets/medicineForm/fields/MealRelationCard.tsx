import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MealRelation} from '../../../shared/api/types';
import {Card, Chip, Field} from '../../../shared/ui';
import type {FormPageProps} from '../formPageProps';
import {ChipGrid} from './ChipGrid';

const MEAL_RELATIONS: MealRelation[] = ['before', 'with', 'after', 'any'];

export const MealRelationCard = ({
  values,
  setValues,
}: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  return (
    <Card>
      <Field label={t('meals.label')}>
        <ChipGrid>
          {MEAL_RELATIONS.map(mealRelation => (
            <Chip
              key={mealRelation}
              label={t(`meals.${mealRelation}`)}
              isSelected={mealRelation === values.mealRelation}
              onPress={() => setValues({mealRelation})}
            />
          ))}
        </ChipGrid>
      </Field>
    </Card>
  );
};
