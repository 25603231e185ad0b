import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {memberSelected} from '../../features/members/memberSettingsSlice';
import type {Member} from '../../shared/api/types';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch} from '../../shared/store/hooks';
import {colors, radii, spacing} from '../../shared/theme';
import {Icon, Text, Touchable, useSaveAction} from '../../shared/ui';
import {useDueSlot} from '../doses/useDueSlot';
import {useMemberLabels} from '../members/useMemberLabels';

type MemberChipProps = {member: Member; isSelected: boolean};

export const MemberChip = ({
  member,
  isSelected,
}: MemberChipProps): ReactNode => {
  const {t} = useTranslation('doses');
  const dispatch = useAppDispatch();
  const {runSave} = useSaveAction();
  const {label} = useMemberLabels(member);
  const showsDueMark = useDueSlot(member.id) !== undefined && !isSelected;

  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      accessibilityHint={showsDueMark ? t('status.due') : undefined}
      onPress={() =>
        runSave(() => dispatch(commitAction(memberSelected(member.id))))
      }
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text
        variant="bodyStrong"
        color={isSelected ? 'text' : 'textOnGradient'}
        align="center"
      >
        {label}
      </Text>
      {showsDueMark && (
        <View style={styles.dueMark}>
          <Icon icon={BellRing} color="warning" size={20} strokeWidth={2.5} />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceOnGradient,
  },
  selected: {backgroundColor: colors.surface},
  dueMark: {
    position: 'absolute',
    top: -spacing.small,
    right: -spacing.tiny,
    padding: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.warningSurface,
  },
});
