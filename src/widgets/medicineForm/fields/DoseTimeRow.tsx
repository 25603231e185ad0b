import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {spacing} from '../../../shared/theme';
import {getDayPeriod, type TimeOfDay} from '../../../shared/time';
import {
  Button,
  FieldError,
  Icon,
  layoutStyles,
  Text,
  TimeField,
  Touchable,
} from '../../../shared/ui';
import {dayPeriodIcons} from '../../doses/dayPeriodIcons';

type DoseTimeRowProps = {
  timeNumber: number;
  value: TimeOfDay | null;
  error: string | undefined;
  isInitiallyExpanded: boolean;
  onChange: (value: TimeOfDay | null) => void;
  onRemove: () => void;
};

const TIME_PRESETS = [
  {labelKey: 'morning', value: '08:00'},
  {labelKey: 'noon', value: '12:00'},
  {labelKey: 'evening', value: '18:00'},
  {labelKey: 'bedtime', value: '22:00'},
] as const;

/** A time that expands into its editor when pressed. */
export const DoseTimeRow = ({
  timeNumber,
  value,
  error,
  isInitiallyExpanded,
  onChange,
  onRemove,
}: DoseTimeRowProps): ReactNode => {
  const {t} = useTranslation(['medicineForm', 'common']);
  const {formatTime} = useDateTimeFormatter();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded || !value);

  if (value && !isExpanded) {
    return (
      <View style={Boolean(error) && styles.invalid}>
        <Touchable
          label={`${t('common:actions.change')}: ${formatTime(value)}`}
          onPress={() => setIsExpanded(true)}
          style={styles.summary}
        >
          <Icon
            icon={dayPeriodIcons[getDayPeriod(value)]}
            color="accentText"
            size={30}
          />
          <Text variant="itemTitle" style={layoutStyles.fill}>
            {formatTime(value)}
          </Text>
          <Text variant="bodyStrong" color="accentText">
            {t('common:actions.change')}
          </Text>
        </Touchable>
        <FieldError message={error} />
      </View>
    );
  }
  return (
    <View style={styles.editor}>
      <TimeField
        label={t('times.numbered', {timeNumber})}
        presets={TIME_PRESETS.map(preset => ({
          label: t(`times.${preset.labelKey}`),
          value: preset.value,
        }))}
        value={value}
        error={error}
        onChange={onChange}
      />
      <Button
        variant="text"
        size="compact"
        icon={Trash}
        label={t('times.remove', {timeNumber})}
        onPress={onRemove}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gutter,
  },
  invalid: {paddingBottom: spacing.gap},
  editor: {gap: spacing.tiny, paddingTop: spacing.gap},
});
