import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {SlotStatus} from '../../features/doses/slotStatus';
import type {Tone} from '../../shared/theme';
import type {IconComponent} from '../../shared/ui';

export const statusAppearances: Record<
  SlotStatus,
  {icon: IconComponent; tone: Tone}
> = {
  pending: {icon: Clock, tone: 'neutral'},
  due: {icon: BellRing, tone: 'accent'},
  missed: {icon: CircleAlert, tone: 'warning'},
  taken: {icon: CircleCheck, tone: 'success'},
  skipped: {icon: CircleMinus, tone: 'neutral'},
  partlyTaken: {icon: ListChecks, tone: 'success'},
};
