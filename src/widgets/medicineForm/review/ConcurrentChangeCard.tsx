import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {convertToDosageValues} from '../../../features/medicineForm/convertToDosageValues';
import {colors, sizes} from '../../../shared/theme';
import {Button, Card, FieldError, Text} from '../../../shared/ui';
import {FormField} from '../fields/FormField';
import type {ReviewCardProps} from '../formPageProps';
import {VersionReadBack} from './VersionReadBack';

/** Asks about a dosage that took effect while the form was open. Renders nothing without one. */
export const ConcurrentChangeCard = ({
  values,
  setValues,
  review,
}: ReviewCardProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const version = review.draft.concurrentVersion;
  if (!version) {
    return null;
  }
  // A date that was chosen against the previous version can have other consequences now.
  const rebasedValues = {baseVersionId: version.id, changeDateChoice: null};
  return (
    <FormField name="baseVersionId">
      {({error}) => (
        <Card aria-live="polite" style={styles.card}>
          <Text role="heading" variant="heading" color="warning">
            {t('concurrentChange.title')}
          </Text>
          <FieldError message={error} />
          <Text color="textSecondary">{t('concurrentChange.message')}</Text>
          <VersionReadBack version={version} values={values} />
          <Button
            variant="secondary"
            size="compact"
            label={t('concurrentChange.keep')}
            onPress={() =>
              setValues({...convertToDosageValues(version), ...rebasedValues})
            }
          />
          <Button
            variant="secondary"
            size="compact"
            label={t('concurrentChange.replace')}
            onPress={() => setValues(rebasedValues)}
          />
        </Card>
      )}
    </FormField>
  );
};

const styles = StyleSheet.create({
  card: {borderWidth: sizes.border, borderColor: colors.warning},
});
