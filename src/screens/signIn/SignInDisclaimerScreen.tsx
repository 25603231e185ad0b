import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {disclaimerAccepted} from '../../features/account/accountSlice';
import type {ScreenProps} from '../../shared/navigation/routes';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  Screen,
  ScreenTitle,
  useSaveAction,
} from '../../shared/ui';
import {DisclaimerCards} from '../../widgets/account/DisclaimerCards';

export const SignInDisclaimerScreen = ({
  navigation,
  route,
}: ScreenProps<'SignInDisclaimer'>): ReactNode => {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const {runSave} = useSaveAction();

  const acceptDisclaimer = () =>
    runSave(async () => {
      await dispatch(commitAction(disclaimerAccepted()));
      navigation.replace('SignInContact', route.params);
    });

  return (
    <Screen
      header={<BackBar />}
      footer={
        <Button
          icon={Check}
          label={t('disclaimer.accept')}
          onPress={acceptDisclaimer}
        />
      }
    >
      <ScreenTitle title={t('disclaimer.title')} />
      <DisclaimerCards />
    </Screen>
  );
};
