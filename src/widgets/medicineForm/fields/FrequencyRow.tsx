import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {applyFrequency} from '../../../features/medicineForm/frequencyChoices';
import type {Frequency} from '../../../features/medicineForm/formValues';
import {ListRow, SelectionMark, type IconComponent} from '../../../shared/ui';
import type {FormPageProps} from '../formPageProps';

type FrequencyRowProps = FormPageProps & {
  frequency: Exclude<Frequency, 'daily'>;
  icon: IconComponent;
};

/** Chooses `frequency` and opens the page that follows from it. */
export const FrequencyRow = ({
  frequency,
  icon,
  values,
  setValues,
  openPage,
}: FrequencyRowProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const isSelected = frequency === values.frequency;

  const selectFrequency = () => {
    setValues(applyFrequency(values, frequency));
    openPage(frequency === 'asNeeded' ? 'dose' : frequency);
  };

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={icon}
      title={t(`frequency.${frequency}`)}
      trailing={isSelected ? <SelectionMark isSelected /> : undefined}
      onPress={selectFrequency}
    />
  );
};
