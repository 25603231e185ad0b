import {RootStack} from './RootStack';

export const doseScreens = <RootStack.Group>{null}</RootStack.Group>;
