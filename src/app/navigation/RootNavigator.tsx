import type {ReactNode} from 'react';
import {accountScreens} from './accountScreens';
import {doseScreens} from './doseScreens';
import {familyScreens} from './familyScreens';
import {insightScreens} from './insightScreens';
import {medicineFormScreens} from './medicineFormScreens';
import {medicineScreens} from './medicineScreens';
import {pageScreens} from './pageScreens';
import {recordScreens} from './recordScreens';
import {reminderScreens} from './reminderScreens';
import {RootStack} from './RootStack';
import {syncScreens} from './syncScreens';
import {TabNavigator} from './TabNavigator';

export const RootNavigator = (): ReactNode => (
  <RootStack.Navigator screenOptions={{headerShown: false}}>
    <RootStack.Screen name="Tabs" component={TabNavigator} />
    {accountScreens}
    {doseScreens}
    {familyScreens}
    {insightScreens}
    {medicineFormScreens}
    {medicineScreens}
    {pageScreens}
    {recordScreens}
    {reminderScreens}
    {syncScreens}
  </RootStack.Navigator>
);
