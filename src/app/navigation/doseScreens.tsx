import {AsNeededDoseScreen} from '../../screens/dose/AsNeededDoseScreen';
import {DoseScreen} from '../../screens/dose/DoseScreen';
import {LateDoseScreen} from '../../screens/dose/LateDoseScreen';
import {RootStack} from './RootStack';

export const doseScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="Dose"
      component={DoseScreen}
      options={{animation: 'fade_from_bottom'}}
    />
    <RootStack.Screen name="LateDose" component={LateDoseScreen} />
    <RootStack.Screen name="AsNeededDose" component={AsNeededDoseScreen} />
  </RootStack.Group>
);
