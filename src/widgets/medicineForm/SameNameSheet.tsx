import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SameNameMedicine} from '../../features/medicineForm/findSameNameMedicine';
import {formatMedicineName} from '../../features/medicines/formatDose';
import {DividedList, ListRow, Sheet} from '../../shared/ui';
import {ScheduleReadBack} from '../medicines/ScheduleReadBack';

type SameNameSheetProps = {
  match: SameNameMedicine;
  onUpdate: () => void;
  onRefill: () => void;
  onAdd: () => void;
  onClose: () => void;
};

export const SameNameSheet = ({
  match: {medicine, version, hasSameStrength},
  onUpdate,
  onRefill,
  onAdd,
  onClose,
}: SameNameSheetProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const name = formatMedicineName(medicine.name, version.strength);
  return (
    <Sheet isOpen title={t('sameName.title', {name})} onClose={onClose}>
      <ScheduleReadBack
        regimen={version}
        mealRelation={medicine.mealRelation}
      />
      <DividedList>
        <ListRow
          icon={Pencil}
          title={t('sameName.update')}
          onPress={onUpdate}
        />
        <ListRow
          icon={PackagePlus}
          title={t('sameName.refill')}
          onPress={onRefill}
        />
        <ListRow
          icon={Plus}
          title={t(
            hasSameStrength ? 'sameName.addAgain' : 'sameName.addStrength',
          )}
          subtitle={t('sameName.addHint')}
          onPress={onAdd}
        />
      </DividedList>
    </Sheet>
  );
};
