import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  formatDoseDetail,
  formatDoseName,
} from '../../features/doses/describeDose';
import {buildSlotId, type Slot} from '../../features/doses/slots';
import {getSlotStatus} from '../../features/doses/slotStatus';
import type {Member} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {colors, radii, spacing, tones} from '../../shared/theme';
import {getDayPeriod} from '../../shared/time';
import {Icon, Row, Text, Touchable} from '../../shared/ui';
import {dayPeriodIcons} from './dayPeriodIcons';
import {DoseList} from './DoseList';
import {SlotRowActions} from './SlotRowActions';
import {statusAppearances} from './statusAppearances';
import {useMemberTime} from './useMemberTime';
import {useStatusTexts} from './useStatusTexts';

type SlotRowProps = {member: Member; slot: Slot};

/** One time with all its medicines. It opens the Dose screen. */
export const SlotRow = ({member, slot}: SlotRowProps): ReactNode => {
  const {t} = useTranslation('doses');
  const navigation = useNavigation();
  const {formatTime} = useDateTimeFormatter();
  const {now, getZoneNote} = useMemberTime(member);
  const {doses, timeOfDay} = slot;
  const {sharedText, statusTexts} = useStatusTexts(member, doses);
  const status = getSlotStatus(doses, now);
  const {icon, tone} = statusAppearances[status];
  const {foreground, background} = tones[tone];
  const zoneNote = getZoneNote(slot);
  const summary =
    status === 'pending'
      ? t('medicineCount', {count: doses.length})
      : t(`status.${status}`);
  const footnote = sharedText === summary ? null : sharedText;
  const label = compact([
    compact([formatTime(timeOfDay), zoneNote]).join(' '),
    summary,
    ...doses.map((dose, index) =>
      compact([
        formatDoseName(dose),
        formatDoseDetail(dose),
        statusTexts[index],
      ]).join(', '),
    ),
    footnote,
  ]).join('. ');

  return (
    <View style={styles.row}>
      <Touchable
        label={label}
        onPress={() =>
          navigation.navigate('Dose', buildSlotId(member.id, slot))
        }
        style={{backgroundColor: colors[background]}}
      >
        <View style={styles.header}>
          <Row wraps justify="space-between">
            <Row style={styles.iconLabel}>
              <Icon icon={dayPeriodIcons[getDayPeriod(timeOfDay)]} />
              <Text variant="sectionTitle">{formatTime(timeOfDay)}</Text>
            </Row>
            {status === 'pending' ? (
              <Text color="textSecondary">{summary}</Text>
            ) : (
              <Row style={styles.iconLabel}>
                <Icon icon={icon} color={foreground} size={22} />
                <Text variant="bodyStrong" color={foreground}>
                  {summary}
                </Text>
              </Row>
            )}
          </Row>
          {zoneNote ? <Text color="textSecondary">{zoneNote}</Text> : null}
        </View>
        <View style={styles.body}>
          <DoseList doses={doses} statusTexts={statusTexts} />
          {footnote ? (
            <Text variant="bodyStrong" color={foreground}>
              {footnote}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <SlotRowActions member={member} slot={slot} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  header: {paddingHorizontal: spacing.card, paddingVertical: spacing.gap},
  iconLabel: {gap: spacing.small},
  body: {
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gutter,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
