import {MedicineFormScreen} from '../../screens/medicineForm/MedicineFormScreen';
import {RootStack} from './RootStack';

export const medicineFormScreens = (
  <RootStack.Screen name="MedicineForm" component={MedicineFormScreen} />
);
