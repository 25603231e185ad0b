import {RootStack} from './RootStack';

export const insightScreens = <RootStack.Group>{null}</RootStack.Group>;
