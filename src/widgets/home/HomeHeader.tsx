import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Member} from '../../shared/api/types';
import {selectDeviceTimeZone} from '../../shared/store/deviceSlice';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {colors, radii, spacing, useIsNarrow} from '../../shared/theme';
import {
  convertToLocalTime,
  getDayPeriod,
  getTimeZoneCity,
} from '../../shared/time';
import {
  GradientFill,
  IconButton,
  layoutStyles,
  Row,
  Text,
} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';
import {MemberChips} from './MemberChips';

type HomeHeaderProps = {member: Member};

// Reaches the first card also when a compact banner precedes it.
const CARD_OVERLAP = 116;

export const HomeHeader = ({member}: HomeHeaderProps): ReactNode => {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {formatDate} = useDateTimeFormatter();
  const isNarrow = useIsNarrow();
  const {now, today} = useMemberTime(member);
  const deviceTime = convertToLocalTime(
    now,
    useAppSelector(selectDeviceTimeZone),
  );
  const date = formatDate(today, 'withWeekday');

  return (
    <View style={styles.header}>
      <GradientFill direction="horizontal" />
      <Row style={styles.titleRow}>
        <View style={layoutStyles.fill}>
          <Text color="textOnGradient">
            {deviceTime.localDate === today
              ? date
              : t('dateInZone', {date, city: getTimeZoneCity(member.timeZone)})}
          </Text>
          <Text
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            color="textOnGradient"
          >
            {t(`greeting.${getDayPeriod(deviceTime.timeOfDay)}`)}
          </Text>
        </View>
        <IconButton
          variant="translucent"
          icon={Settings}
          label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <MemberChips selectedMemberId={member.id} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.gap,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter + CARD_OVERLAP,
    marginBottom: -CARD_OVERLAP,
    borderBottomLeftRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
    backgroundColor: colors.accent,
    overflow: 'hidden',
  },
  titleRow: {paddingLeft: spacing.tiny},
});
