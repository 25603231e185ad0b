import {RootStack} from './RootStack';

export const medicineScreens = <RootStack.Group>{null}</RootStack.Group>;
