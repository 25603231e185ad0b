import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {Button} from './Button';
import {Row} from './Row';

type BackBarProps = PropsWithChildren<{onBack?: () => void}>;

/** The header of a screen above the tabs. Its child is shown at the trailing edge. */
export const BackBar = ({onBack, children}: BackBarProps): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wraps justify="space-between" style={styles.bar}>
      <Button
        variant="text"
        size="compact"
        icon={ChevronLeft}
        label={t('actions.back')}
        onPress={onBack ?? navigation.goBack}
      />
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    paddingLeft: spacing.gap,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.tiny,
  },
});
