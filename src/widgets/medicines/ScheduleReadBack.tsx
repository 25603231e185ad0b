import {escapeRegExp, uniq} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeSchedule} from '../../features/medicines/describeSchedule';
import {
  formatDose,
  joinNumbersToUnits,
} from '../../features/medicines/formatDose';
import type {Regimen} from '../../features/medicines/regimen';
import type {MealRelation} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {colors, fonts, radii, spacing} from '../../shared/theme';
import type {DateTimeFormatter} from '../../shared/time';
import {Text} from '../../shared/ui';

type ScheduleReadBackProps = {regimen: Regimen; mealRelation: MealRelation};

/** Captures the regimen's amounts and times, so that `split` returns them at odd indexes. */
const createEmphasisPattern = (
  {schedules, asNeededDoseQty, doseUnit}: Regimen,
  {formatTime}: DateTimeFormatter,
): RegExp => {
  const phrases = uniq([
    formatDose(asNeededDoseQty ?? 0, doseUnit),
    ...schedules.map(({doseQty}) => formatDose(doseQty, doseUnit)),
    ...schedules.map(({timeOfDay}) => formatTime(timeOfDay)),
  ]);
  return new RegExp(
    `(${phrases.map(joinNumbersToUnits).map(escapeRegExp).join('|')})`,
    'i',
  );
};

/** A taper step's dates get their own line, so that "Feb 7: 6 tablets" cannot be misread. */
const setLineBreaks = (sentence: string): string =>
  joinNumbersToUnits(sentence.replace(': ', ':\n'));

/** The full schedule on a tinted panel, with its amounts and times in bold. */
export const ScheduleReadBack = ({
  regimen,
  mealRelation,
}: ScheduleReadBackProps): ReactNode => {
  const formatter = useDateTimeFormatter();
  const sentences = describeSchedule(regimen, mealRelation, formatter);
  const emphasisPattern = createEmphasisPattern(regimen, formatter);
  const variant = sentences.length > 1 ? 'body' : 'lead';
  return (
    <View style={styles.panel}>
      {sentences.map(sentence => (
        <Text key={sentence} variant={variant}>
          {setLineBreaks(sentence)
            .split(emphasisPattern)
            .map((part, index) =>
              index % 2 === 1 ? (
                <Text key={index} variant={variant} style={styles.emphasis}>
                  {part}
                </Text>
              ) : (
                part
              ),
            )}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: spacing.gap,
    padding: spacing.gutter,
    borderRadius: radii.field,
    backgroundColor: colors.accentSurface,
  },
  emphasis: {fontFamily: fonts.bold},
});
