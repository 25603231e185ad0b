import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {colors, radii, sizes, spacing, useFontStyle} from '../../shared/theme';
import {Icon, IconButton, Row} from '../../shared/ui';

type RecordSearchFieldProps = {
  value: string;
  onChange: (query: string) => void;
};

export const RecordSearchField = ({
  value,
  onChange,
}: RecordSearchFieldProps): ReactNode => {
  const {t} = useTranslation('records');
  const {fontFamily, fontSize} = useFontStyle('body');
  return (
    <Row style={styles.field}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        aria-label={t('list.search')}
        placeholder={t('list.search')}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[styles.input, {fontFamily, fontSize}]}
      />
      {value !== '' && (
        <IconButton
          variant="neutral"
          icon={X}
          label={t('list.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.card,
    paddingRight: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: sizes.control,
    minHeight: sizes.mainButton,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
  },
});
