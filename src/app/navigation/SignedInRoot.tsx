import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type ReactNode} from 'react';
import {selectIsSessionExpired} from '../../features/account/accountSlice';
import {
  selectHasMedicines,
  selectOnboardingStage,
} from '../../features/session/onboarding';
import {OwnNameScreen} from '../../screens/onboarding/OwnNameScreen';
import {RestoreScreen} from '../../screens/onboarding/RestoreScreen';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {TabNavigator} from './TabNavigator';

const STAGE_COMPONENTS = {
  restore: RestoreScreen,
  ownName: OwnNameScreen,
  complete: TabNavigator,
};

/** The bottom of the signed-in stack: the restore, then the user's name, then the tabs. */
export const SignedInRoot = ({navigation}: ScreenProps<'Tabs'>): ReactNode => {
  const stage = useAppSelector(selectOnboardingStage);
  const hasMedicines = useAppSelector(selectHasMedicines);
  const previousStage = useRef(stage);

  useEffect(() => {
    if (
      previousStage.current === 'restore' &&
      stage !== 'restore' &&
      hasMedicines
    ) {
      navigation.navigate('ReminderSetup');
    }
    previousStage.current = stage;
  }, [navigation, hasMedicines, stage]);

  const isFocused = useIsFocused();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const wasSessionExpired = useRef(isSessionExpired);

  // Waits for focus so that it never covers the Dose screen or a form.
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (isSessionExpired && !wasSessionExpired.current) {
      navigation.navigate('SignInAgain');
    }
    wasSessionExpired.current = isSessionExpired;
  }, [isFocused, isSessionExpired, navigation]);

  const StageComponent = STAGE_COMPONENTS[stage];
  return <StageComponent />;
};
