import {compact, upperFirst} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDoseTime} from '../../../features/medicineForm/describeWarning';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {spacing} from '../../../shared/theme';
import {DetailRow, DividedList, SwitchRow} from '../../../shared/ui';
import {useMemberTime} from '../../doses/useMemberTime';
import type {ReviewCardProps} from '../formPageProps';
import {WarningNote} from '../WarningNote';

export const FirstReminderRows = ({
  data,
  values,
  today,
  review: {draft, firstDose, earlierDose, hasUnusedFirstDay},
  setValues,
  openPage,
}: ReviewCardProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const formatter = useDateTimeFormatter();
  const {getZoneNote} = useMemberTime(data.member);
  const firstReminder = firstDose
    ? compact([
        formatDoseTime(firstDose, today, formatter),
        getZoneNote(firstDose),
      ]).join(' ')
    : t('review.none');
  return (
    <DividedList>
      <View>
        <DetailRow
          label={t('review.firstReminder')}
          value={upperFirst(firstReminder)}
          onChange={() => openPage('start')}
        />
        {hasUnusedFirstDay && (
          <View style={styles.note}>
            <WarningNote
              message={t('review.firstDayHint', {
                date: formatter.formatRelativeDate(
                  draft.dosage.startDate,
                  today,
                ),
              })}
            />
          </View>
        )}
      </View>
      {earlierDose && (
        <SwitchRow
          title={t('review.includeEarlierDose', {
            time: formatter.formatTime(earlierDose.timeOfDay),
          })}
          isOn={values.includesEarlierDose}
          onChange={includesEarlierDose => setValues({includesEarlierDose})}
        />
      )}
    </DividedList>
  );
};

const styles = StyleSheet.create({note: {paddingBottom: spacing.gap}});
