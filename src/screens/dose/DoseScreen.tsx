import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isUnanswered} from '../../features/doses/dose';
import {listSlotDoses} from '../../features/doses/slots';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {
  Button,
  DoubleTapGuard,
  layoutStyles,
  LightStatusBar,
  Row,
  Screen,
} from '../../shared/ui';
import {AnswerArea} from '../../widgets/doses/AnswerArea';
import {DoseCard} from '../../widgets/doses/DoseCard';
import {DoseCardActions} from '../../widgets/doses/DoseCardActions';
import {DoseFooter} from '../../widgets/doses/DoseFooter';
import {DoseHeading} from '../../widgets/doses/DoseHeading';
import {RemovedSlotCard} from '../../widgets/doses/RemovedSlotCard';
import {useStaleSlotReplacement} from '../../widgets/doses/useStaleSlotReplacement';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const DoseScreen = ({
  route,
  navigation,
}: ScreenProps<'Dose'>): ReactNode => {
  const {t} = useTranslation(['doses', 'common']);
  const {memberId, ...slotTime} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const now = useAppSelector(selectNow);
  useStaleSlotReplacement(route.params);
  if (!data) {
    return <RemovedItemScreen />;
  }

  const doses = listSlotDoses(data, slotTime, now);
  const isAnswered = !doses.some(isUnanswered);
  const slotProps = {member: data.member, slotTime, doses};

  return (
    <DoubleTapGuard style={layoutStyles.fill}>
      <Screen
        background="gradient"
        header={
          <Row style={styles.header}>
            <Button
              variant="inverseText"
              size="compact"
              icon={X}
              label={t('common:actions.close')}
              onPress={navigation.goBack}
            />
          </Row>
        }
        footer={
          doses.length > 0 && (
            <AnswerArea isAnswered={isAnswered}>
              <DoseFooter {...slotProps} onClose={navigation.goBack} />
            </AnswerArea>
          )
        }
      >
        <LightStatusBar />
        <AnswerArea isAnswered={isAnswered}>
          <DoseHeading {...slotProps} />
        </AnswerArea>
        {doses.map(dose => (
          <DoseCard key={dose.key} data={data} dose={dose}>
            {doses.length > 1 && (
              <DoseCardActions member={data.member} dose={dose} />
            )}
          </DoseCard>
        ))}
        {doses.length === 0 && <RemovedSlotCard memberId={memberId} />}
      </Screen>
    </DoubleTapGuard>
  );
};

const styles = StyleSheet.create({header: {paddingHorizontal: spacing.gutter}});
