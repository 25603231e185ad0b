import {useState, type ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  DOSE_UNITS_BY_FORM,
  MEDICINE_FORMS,
} from '../../../features/medicineForm/doseUnits';
import type {MedicineFormValues} from '../../../features/medicineForm/formValues';
import type {MedicineForm} from '../../../shared/api/types';
import {FormTextField, SectionTitle} from '../../../shared/ui';
import {ChipGrid} from '../fields/ChipGrid';
import {FieldsCard} from '../fields/FieldsCard';
import {MedicineFormTile} from '../fields/MedicineFormTile';
import {NameSuggestions} from '../fields/NameSuggestions';
import type {FormPageProps} from '../formPageProps';

export const MedicinePage = ({values, setValues}: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const {control, setFocus} = useFormContext<MedicineFormValues>();
  const [acceptedName, setAcceptedName] = useState(values.name);

  const selectName = (name: string) => {
    setAcceptedName(name);
    setValues({name});
  };

  const selectForm = (form: MedicineForm) => {
    if (form !== values.form) {
      setValues({form, doseUnit: DOSE_UNITS_BY_FORM[form][0]});
    }
  };

  return (
    <>
      <FieldsCard>
        <FormTextField
          control={control}
          name="name"
          label={t('medicine.name')}
          hint={t('medicine.nameHint')}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('strength')}
        />
        {values.name !== acceptedName && (
          <NameSuggestions text={values.name} onSelect={selectName} />
        )}
        <FormTextField
          control={control}
          name="strength"
          label={t('medicine.strength')}
          hint={t('medicine.strengthHint')}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          onFocus={() => setAcceptedName(values.name)}
        />
      </FieldsCard>
      <SectionTitle title={t('medicine.form')} />
      <ChipGrid>
        {MEDICINE_FORMS.map(form => (
          <MedicineFormTile
            key={form}
            form={form}
            isSelected={form === values.form}
            onPress={() => selectForm(form)}
          />
        ))}
      </ChipGrid>
    </>
  );
};
