import {RootStack} from './RootStack';

export const recordScreens = <RootStack.Group>{null}</RootStack.Group>;
