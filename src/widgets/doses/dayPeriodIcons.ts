import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type {DayPeriod} from '../../shared/time';
import type {IconComponent} from '../../shared/ui';

export const dayPeriodIcons: Record<DayPeriod, IconComponent> = {
  morning: Sunrise,
  afternoon: Sun,
  evening: Sunset,
  night: Moon,
};
