import {ReadingFormScreen} from '../../screens/records/ReadingFormScreen';
import {RecordDetailScreen} from '../../screens/records/RecordDetailScreen';
import {RecordFormScreen} from '../../screens/records/RecordFormScreen';
import {ScanScreen} from '../../screens/scan/ScanScreen';
import {RootStack} from './RootStack';

export const recordScreens = (
  <RootStack.Group>
    <RootStack.Screen name="RecordDetail" component={RecordDetailScreen} />
    <RootStack.Screen name="RecordForm" component={RecordFormScreen} />
    <RootStack.Screen name="ReadingForm" component={ReadingFormScreen} />
    <RootStack.Screen name="Scan" component={ScanScreen} />
  </RootStack.Group>
);
