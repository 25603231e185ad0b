import {ReminderCheckScreen} from '../../screens/reminderSettings/ReminderCheckScreen';
import {ReminderSetupScreen} from '../../screens/reminderSettings/ReminderSetupScreen';
import {ReminderSoundScreen} from '../../screens/reminderSettings/ReminderSoundScreen';
import {TimeZoneChoiceScreen} from '../../screens/reminderSettings/TimeZoneChoiceScreen';
import {RootStack} from './RootStack';

export const reminderScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ReminderSetup" component={ReminderSetupScreen} />
    <RootStack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
    <RootStack.Screen name="ReminderSound" component={ReminderSoundScreen} />
    <RootStack.Screen name="TimeZoneChoice" component={TimeZoneChoiceScreen} />
  </RootStack.Group>
);
