import {uniq} from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MemberData} from '../../features/entities/memberData';
import {selectMemberData} from '../../features/entities/selectors';
import {answerTimeZoneQuestion} from '../../features/reminders/timeZoneChange';
import type {ScreenProps} from '../../shared/navigation/routes';
import {selectDeviceTimeZone} from '../../shared/store/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {getTimeZoneCity} from '../../shared/time';
import {
  BackBar,
  Button,
  FieldError,
  Screen,
  ScreenTitle,
  Text,
  useSaveAction,
  useToast,
} from '../../shared/ui';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {useMemberLabels} from '../../widgets/members/useMemberLabels';
import {TimeZoneOption} from '../../widgets/reminders/TimeZoneOption';

type TimeZoneChoiceProps = {data: MemberData; onSaved: () => void};

const TimeZoneChoice = ({data, onSaved}: TimeZoneChoiceProps): ReactNode => {
  const {t} = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {runSave} = useSaveAction();
  const {member} = data;
  const {forLabel, saveLabel} = useMemberLabels(member);
  const deviceTimeZone = useAppSelector(selectDeviceTimeZone);
  const [selectedZone, setSelectedZone] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const saveChoice = () => {
    setIsSubmitted(true);
    if (selectedZone) {
      runSave(async () => {
        await dispatch(answerTimeZoneQuestion(member.id, selectedZone));
        const city = getTimeZoneCity(selectedZone);
        showToast({tone: 'success', message: t('timeZone.saved', {city})});
        onSaved();
      });
    }
  };

  return (
    <Screen
      header={<BackBar />}
      footer={
        <>
          {isSubmitted && !selectedZone && (
            <FieldError message={t('timeZone.required')} />
          )}
          <Button icon={Check} label={saveLabel} onPress={saveChoice} />
        </>
      }
    >
      <ScreenTitle
        overline={forLabel}
        title={t('timeZone.screenTitle')}
        subtitle={t('timeZone.clockNote', {
          city: getTimeZoneCity(deviceTimeZone),
        })}
      />
      {uniq([member.timeZone, deviceTimeZone]).map(timeZone => (
        <TimeZoneOption
          key={timeZone}
          data={data}
          timeZone={timeZone}
          isSelected={timeZone === selectedZone}
          onPress={() => setSelectedZone(timeZone)}
        />
      ))}
      {member.linkStatus === 'linked' && (
        <Text color="textSecondary" style={styles.note}>
          {t('timeZone.shared')}
        </Text>
      )}
      <Text color="textSecondary" style={styles.note}>
        {t('timeZone.advice')}
      </Text>
    </Screen>
  );
};

export const TimeZoneChoiceScreen = ({
  navigation,
  route,
}: ScreenProps<'TimeZoneChoice'>): ReactNode => {
  const data = useAppSelector(state =>
    selectMemberData(state, route.params.memberId),
  );
  return data ? (
    <TimeZoneChoice data={data} onSaved={navigation.goBack} />
  ) : (
    <RemovedItemScreen />
  );
};

const styles = StyleSheet.create({note: {paddingHorizontal: spacing.tiny}});
