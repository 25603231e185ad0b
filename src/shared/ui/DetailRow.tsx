import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {Button} from './Button';
import {layoutStyles} from './layoutStyles';
import {Row} from './Row';
import {Text} from './Text';

type DetailRowProps = {label: string; value: string; onChange?: () => void};

export const DetailRow = ({
  label,
  value,
  onChange,
}: DetailRowProps): ReactNode => {
  const {t} = useTranslation();
  return (
    <Row style={styles.row}>
      <View accessible style={layoutStyles.fill}>
        <Text color="textSecondary">{label}</Text>
        <Text variant="itemTitle">{value}</Text>
      </View>
      {onChange && (
        <Button
          variant="text"
          size="compact"
          label={t('actions.change')}
          accessibilityLabel={`${t('actions.change')}: ${label}`}
          onPress={onChange}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({row: {paddingVertical: spacing.gap}});
