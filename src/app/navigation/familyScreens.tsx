import {RootStack} from './RootStack';

export const familyScreens = <RootStack.Group>{null}</RootStack.Group>;
