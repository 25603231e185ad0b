import {xor} from 'es-toolkit';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isActiveMedicine,
  listMedicineStates,
} from '../../features/doses/medicineState';
import {selectMemberData} from '../../features/entities/selectors';
import {pauseMedicines} from '../../features/medicineChanges/changeMedicineMode';
import {
  formatMedicineName,
  joinNumbersToUnits,
} from '../../features/medicines/formatDose';
import type {ScreenProps} from '../../shared/navigation/routes';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  ListCard,
  ListRow,
  Screen,
  SectionTitle,
  SelectionMark,
  useSaveAndGoBack,
} from '../../shared/ui';
import {medicineGlyphs} from '../../widgets/medicines/medicineGlyphs';
import {TitleForMember} from '../../widgets/medicines/TitleForMember';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const PauseMedicinesScreen = ({
  route,
}: ScreenProps<'PauseMedicines'>): ReactNode => {
  const {t} = useTranslation('medicines');
  const {memberId} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const now = useAppSelector(selectNow);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const {saveAndGoBack, isSaving} = useSaveAndGoBack(excludedIds.length > 0);
  if (!data) {
    return <RemovedItemScreen />;
  }
  const states = listMedicineStates(data, now).filter(isActiveMedicine);
  const selectedIds = states
    .map(({medicine}) => medicine.id)
    .filter(id => !excludedIds.includes(id));
  const count = selectedIds.length;
  return (
    <Screen
      header={<BackBar />}
      footer={
        <Button
          icon={CirclePause}
          label={t('pauseAll.confirm', {count})}
          isDisabled={count === 0}
          isLoading={isSaving}
          onPress={() =>
            saveAndGoBack(
              pauseMedicines(memberId, selectedIds),
              t('pauseAll.done', {count}),
            )
          }
        />
      }
    >
      <TitleForMember
        member={data.member}
        title={t('pauseAll.title')}
        subtitle={t('pauseAll.message')}
      />
      <SectionTitle title={t('pauseAll.choose')} />
      <ListCard>
        {states.map(({medicine, version}) => {
          const isSelected = selectedIds.includes(medicine.id);
          return (
            <ListRow
              key={medicine.id}
              role="checkbox"
              aria-checked={isSelected}
              icon={medicineGlyphs[version.form]}
              iconColor={medicine.color}
              title={joinNumbersToUnits(
                formatMedicineName(medicine.name, version.strength),
              )}
              subtitle={t(isSelected ? 'pauseAll.paused' : 'pauseAll.kept')}
              trailing={<SelectionMark isSelected={isSelected} />}
              onPress={() => setExcludedIds(xor(excludedIds, [medicine.id]))}
            />
          );
        })}
      </ListCard>
    </Screen>
  );
};
