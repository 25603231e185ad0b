import {RootStack} from './RootStack';

export const reminderScreens = <RootStack.Group>{null}</RootStack.Group>;
