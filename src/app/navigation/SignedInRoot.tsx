import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, type ReactNode} from 'react';
import {selectIsSessionExpired} from '../../features/account/accountSlice';
import {
  selectDoSharedMedicinesNeedSetup,
  selectHasMedicines,
  selectOnboardingStage,
} from '../../features/session/onboarding';
import {OwnNameScreen} from '../../screens/onboarding/OwnNameScreen';
import {RestoreScreen} from '../../screens/onboarding/RestoreScreen';
import {useAppSelector} from '../../shared/store/hooks';
import {TabNavigator} from './TabNavigator';
import {usePromptRoute} from './usePromptRoute';

const STAGE_COMPONENTS = {
  restore: RestoreScreen,
  ownName: OwnNameScreen,
  complete: TabNavigator,
};

/** The bottom of the signed-in stack: the restore, then the user's name, then the tabs. */
export const SignedInRoot = (): ReactNode => {
  const stage = useAppSelector(selectOnboardingStage);
  const hasMedicines = useAppSelector(selectHasMedicines);
  const navigation = useNavigation();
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

  usePromptRoute(
    'ReminderSetup',
    useAppSelector(selectDoSharedMedicinesNeedSetup),
  );
  usePromptRoute('SignInAgain', useAppSelector(selectIsSessionExpired));

  const StageComponent = STAGE_COMPONENTS[stage];
  return <StageComponent />;
};
