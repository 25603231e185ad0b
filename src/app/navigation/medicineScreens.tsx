import {MedicineDetailScreen} from '../../screens/medicines/MedicineDetailScreen';
import {PauseMedicinesScreen} from '../../screens/medicines/PauseMedicinesScreen';
import {ResumeMedicinesScreen} from '../../screens/medicines/ResumeMedicinesScreen';
import {ScheduleConflictScreen} from '../../screens/medicines/ScheduleConflictScreen';
import {RefillScreen} from '../../screens/stock/RefillScreen';
import {StockCountScreen} from '../../screens/stock/StockCountScreen';
import {StockHistoryScreen} from '../../screens/stock/StockHistoryScreen';
import {RootStack} from './RootStack';

export const medicineScreens = (
  <RootStack.Group>
    <RootStack.Screen name="MedicineDetail" component={MedicineDetailScreen} />
    <RootStack.Screen name="PauseMedicines" component={PauseMedicinesScreen} />
    <RootStack.Screen
      name="ResumeMedicines"
      component={ResumeMedicinesScreen}
    />
    <RootStack.Screen
      name="ScheduleConflict"
      component={ScheduleConflictScreen}
    />
    <RootStack.Screen name="Refill" component={RefillScreen} />
    <RootStack.Screen name="StockCount" component={StockCountScreen} />
    <RootStack.Screen name="StockHistory" component={StockHistoryScreen} />
  </RootStack.Group>
);
