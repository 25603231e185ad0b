import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ResumeDecision} from '../../features/medicineChanges/changeMedicineMode';
import {colors, radii, spacing} from '../../shared/theme';
import {
  DividedList,
  layoutStyles,
  SelectionMark,
  Text,
  Touchable,
} from '../../shared/ui';

const DECISIONS: ResumeDecision[] = ['resume', 'keepPaused', 'stop'];

type ResumeChoiceProps = {
  medicineName: string;
  value: ResumeDecision | undefined;
  onChange: (decision: ResumeDecision) => void;
};

export const ResumeChoice = ({
  medicineName,
  value,
  onChange,
}: ResumeChoiceProps): ReactNode => {
  const {t} = useTranslation('medicines');
  return (
    <View role="radiogroup" aria-label={medicineName} style={styles.group}>
      <DividedList>
        {DECISIONS.map(decision => {
          const label = t(`resume.decision.${decision}`);
          return (
            <Touchable
              key={decision}
              role="radio"
              label={`${label}: ${medicineName}`}
              aria-checked={decision === value}
              onPress={() => onChange(decision)}
              style={styles.option}
            >
              <SelectionMark isSelected={decision === value} />
              <Text variant="itemTitle" style={layoutStyles.fill}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </DividedList>
    </View>
  );
};

const styles = StyleSheet.create({
  group: {
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  option: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
});
