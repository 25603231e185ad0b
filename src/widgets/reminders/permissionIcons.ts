import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BellOff from 'lucide-react-native/icons/bell-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type {PermissionName} from '../../shared/services/ReminderScheduler';
import type {IconComponent} from '../../shared/ui';

export const missingPermissionIcons: Record<PermissionName, IconComponent> = {
  notifications: BellOff,
  sound: VolumeX,
  exactAlarms: AlarmClock,
  battery: BatteryMedium,
  backgroundRefresh: RefreshCw,
};
