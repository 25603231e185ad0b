import type {RecordType} from '../../shared/api/types';
import type {IconColorName} from '../../shared/theme';

export const recordTypeColors: Record<RecordType, IconColorName> = {
  prescription: 'sky',
  lab_report: 'mint',
  discharge: 'violet',
  bill: 'amber',
  other: 'peach',
};
