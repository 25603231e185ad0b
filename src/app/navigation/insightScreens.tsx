import {ExportDataScreen} from '../../screens/dataExport/ExportDataScreen';
import {CountedDosesScreen} from '../../screens/insights/CountedDosesScreen';
import {InsightsScreen} from '../../screens/insights/InsightsScreen';
import {ReadingHistoryScreen} from '../../screens/insights/ReadingHistoryScreen';
import {RecordInsightsScreen} from '../../screens/insights/RecordInsightsScreen';
import {DoctorSummaryScreen} from '../../screens/summary/DoctorSummaryScreen';
import {UnprintableTextScreen} from '../../screens/summary/UnprintableTextScreen';
import {RootStack} from './RootStack';

export const insightScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Insights" component={InsightsScreen} />
    <RootStack.Screen name="RecordInsights" component={RecordInsightsScreen} />
    <RootStack.Screen name="CountedDoses" component={CountedDosesScreen} />
    <RootStack.Screen name="ReadingHistory" component={ReadingHistoryScreen} />
    <RootStack.Screen name="DoctorSummary" component={DoctorSummaryScreen} />
    <RootStack.Screen
      name="UnprintableText"
      component={UnprintableTextScreen}
    />
    <RootStack.Screen name="ExportData" component={ExportDataScreen} />
  </RootStack.Group>
);
