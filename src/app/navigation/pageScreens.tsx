import {RootStack} from './RootStack';

export const pageScreens = <RootStack.Group>{null}</RootStack.Group>;
