import {RejectedChangesScreen} from '../../screens/sync/RejectedChangesScreen';
import {RootStack} from './RootStack';

export const syncScreens = (
  <RootStack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
);
