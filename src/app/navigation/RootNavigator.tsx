import type {ReactNode} from 'react';
import {
  selectIsSessionExpired,
  selectUserId,
} from '../../features/account/accountSlice';
import {WelcomeScreen} from '../../screens/signIn/WelcomeScreen';
import {useAppSelector} from '../../shared/store/hooks';
import {settingsScreens, signInScreens} from './accountScreens';
import {doseScreens} from './doseScreens';
import {familyScreens} from './familyScreens';
import {insightScreens} from './insightScreens';
import {medicineFormScreens} from './medicineFormScreens';
import {medicineScreens} from './medicineScreens';
import {pageScreens} from './pageScreens';
import {recordScreens} from './recordScreens';
import {reminderScreens} from './reminderScreens';
import {RootStack} from './RootStack';
import {SignedInRoot} from './SignedInRoot';
import {syncScreens} from './syncScreens';

export const RootNavigator = (): ReactNode => {
  const isSignedIn = useAppSelector(selectUserId) !== undefined;
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  return (
    <RootStack.Navigator
      screenOptions={{headerShown: false, freezeOnBlur: true}}
    >
      {isSignedIn ? (
        <>
          <RootStack.Screen name="Tabs" component={SignedInRoot} />
          {doseScreens}
          {familyScreens}
          {insightScreens}
          {medicineFormScreens}
          {medicineScreens}
          {pageScreens}
          {recordScreens}
          {reminderScreens}
          {settingsScreens}
          {syncScreens}
        </>
      ) : (
        <RootStack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {(!isSignedIn || isSessionExpired) && signInScreens}
    </RootStack.Navigator>
  );
};
