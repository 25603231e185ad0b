import {useNavigation} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  medicineNamesShownChanged,
  reminderSetupCompleted,
  selectAreMedicineNamesShown,
} from '../../features/reminders/remindersSlice';
import {selectExampleRequest} from '../../features/reminders/selectExampleRequest';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  Screen,
  ScreenTitle,
  useSaveAction,
} from '../../shared/ui';
import {NotificationPreview} from './NotificationPreview';
import {OptionCard} from './OptionCard';

type NamesOptionProps = {areNamesShown: boolean};

const NamesOption = ({areNamesShown}: NamesOptionProps): ReactNode => {
  const {t} = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const {runSave} = useSaveAction();
  const selectedValue = useAppSelector(selectAreMedicineNamesShown);
  const example = useAppSelector(
    state => selectExampleRequest(state, areNamesShown),
    isEqual,
  );
  return (
    <OptionCard
      title={t(areNamesShown ? 'setup.names.shown' : 'setup.names.hidden')}
      description={example.body}
      isSelected={areNamesShown === selectedValue}
      onPress={() =>
        runSave(() =>
          dispatch(commitAction(medicineNamesShownChanged(areNamesShown))),
        )
      }
    >
      <NotificationPreview {...example} />
    </OptionCard>
  );
};

export const MedicineNamesStep = (): ReactNode => {
  const {t} = useTranslation(['reminders', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {runSave} = useSaveAction();

  const completeSetup = () =>
    runSave(async () => {
      await dispatch(commitAction(reminderSetupCompleted()));
      navigation.goBack();
    });

  return (
    <Screen header={<BackBar />}>
      <ScreenTitle
        title={t('setup.names.title')}
        subtitle={t('setup.names.message')}
      />
      <NamesOption areNamesShown={false} />
      <NamesOption areNamesShown />
      {/* As a footer, the button would hide the second option on a small phone. */}
      <Button
        icon={Check}
        label={t('common:actions.done')}
        onPress={completeSetup}
      />
    </Screen>
  );
};
