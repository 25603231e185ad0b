import {useDeferredValue, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {suggestMedicineNames} from '../../../features/medicineNames/suggestMedicineNames';
import {Button, layoutStyles, Row, Text} from '../../../shared/ui';

type NameSuggestionsProps = {text: string; onSelect: (name: string) => void};

export const NameSuggestions = ({
  text,
  onSelect,
}: NameSuggestionsProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  // A fuzzy search can take longer than a frame, and must not delay typing.
  const deferredText = useDeferredValue(text);
  const names = useMemo(
    () => suggestMedicineNames(deferredText),
    [deferredText],
  );
  return (
    names.length > 0 && (
      <View style={layoutStyles.stack}>
        <Text color="textSecondary">{t('medicine.suggestions')}</Text>
        <Row wraps>
          {names.map(name => (
            <Button
              key={name}
              variant="secondary"
              size="compact"
              label={name}
              onPress={() => onSelect(name)}
              style={styles.suggestion}
            />
          ))}
        </Row>
      </View>
    )
  );
};

const styles = StyleSheet.create({suggestion: {maxWidth: '100%'}});
