import {AddContactCodeScreen} from '../../screens/settings/AddContactCodeScreen';
import {AddContactScreen} from '../../screens/settings/AddContactScreen';
import {DeleteAccountCodeScreen} from '../../screens/settings/DeleteAccountCodeScreen';
import {DeleteAccountScreen} from '../../screens/settings/DeleteAccountScreen';
import {DisclaimerScreen} from '../../screens/settings/DisclaimerScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {SignOutScreen} from '../../screens/settings/SignOutScreen';
import {TextSizeScreen} from '../../screens/settings/TextSizeScreen';
import {SignInAgainScreen} from '../../screens/signIn/SignInAgainScreen';
import {SignInCodeScreen} from '../../screens/signIn/SignInCodeScreen';
import {SignInContactScreen} from '../../screens/signIn/SignInContactScreen';
import {SignInDisclaimerScreen} from '../../screens/signIn/SignInDisclaimerScreen';
import {RootStack} from './RootStack';

export const signInScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="SignInDisclaimer"
      component={SignInDisclaimerScreen}
    />
    <RootStack.Screen name="SignInContact" component={SignInContactScreen} />
    <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
    <RootStack.Screen name="SignInAgain" component={SignInAgainScreen} />
  </RootStack.Group>
);

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="TextSize" component={TextSizeScreen} />
    <RootStack.Screen name="Disclaimer" component={DisclaimerScreen} />
    <RootStack.Screen name="AddContact" component={AddContactScreen} />
    <RootStack.Screen name="AddContactCode" component={AddContactCodeScreen} />
    <RootStack.Screen name="SignOut" component={SignOutScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Screen
      name="DeleteAccountCode"
      component={DeleteAccountCodeScreen}
    />
  </RootStack.Group>
);
