import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {calculateAdherence} from '../../features/doses/calculateAdherence';
import {describeStatusCounts} from '../../features/doses/describeDose';
import type {Slot} from '../../features/doses/slots';
import {Card, IconTile, layoutStyles, Row, Text} from '../../shared/ui';

type DayCompleteCardProps = PropsWithChildren<{todaySlots: Slot[]}>;

/** Shown when today has no unanswered dose. */
export const DayCompleteCard = ({
  todaySlots,
  children,
}: DayCompleteCardProps): ReactNode => {
  const {t} = useTranslation('home');
  const doses = todaySlots.flatMap(slot => slot.doses);
  const hasDoses = doses.length > 0;
  return (
    <Card isRaised>
      <Row>
        <IconTile
          icon={hasDoses ? CheckCheck : CalendarCheck}
          color={hasDoses ? 'mint' : 'sky'}
          size={64}
        />
        <View style={layoutStyles.fill}>
          <Text role="heading" variant="heading">
            {t(hasDoses ? 'allDone' : 'nothingToday')}
          </Text>
          <Text color="textSecondary">
            {hasDoses
              ? describeStatusCounts(calculateAdherence(doses))
              : t('nothingTodayDetail')}
          </Text>
        </View>
      </Row>
      {children}
    </Card>
  );
};
