import {RootStack} from './RootStack';

export const medicineFormScreens = <RootStack.Group>{null}</RootStack.Group>;
