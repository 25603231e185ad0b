import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listMedicineStates} from '../../features/doses/medicineState';
import {selectMemberData} from '../../features/entities/selectors';
import {
  applyResumeDecisions,
  isResumable,
  type ResumeDecision,
} from '../../features/medicineChanges/changeMedicineMode';
import type {ScreenProps} from '../../shared/navigation/routes';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  EmptyState,
  Screen,
  useSaveAndGoBack,
} from '../../shared/ui';
import {ResumeChoice} from '../../widgets/medicines/ResumeChoice';
import {ResumeReviewCard} from '../../widgets/medicines/ResumeReviewCard';
import {TitleForMember} from '../../widgets/medicines/TitleForMember';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const ResumeMedicinesScreen = ({
  route,
  navigation,
}: ScreenProps<'ResumeMedicines'>): ReactNode => {
  const {t} = useTranslation(['medicines', 'common']);
  const {memberId, medicineId} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const now = useAppSelector(selectNow);
  const [choices, setChoices] = useState<Record<string, ResumeDecision>>({});
  const {saveAndGoBack, isSaving} = useSaveAndGoBack(
    Object.keys(choices).length > 0,
  );
  const states = useMemo(
    () =>
      (data ? listMedicineStates(data, now) : []).filter(state =>
        medicineId
          ? state.medicine.id === medicineId && isResumable(state)
          : state.status === 'paused',
      ),
    [data, medicineId, now],
  );
  if (!data) {
    return <RemovedItemScreen />;
  }
  if (states.length === 0) {
    return (
      <Screen header={<BackBar />}>
        <EmptyState
          icon={BellRing}
          color="mint"
          title={t('resume.emptyTitle')}
          message={t('resume.emptyMessage')}
        >
          <Button
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </Screen>
    );
  }

  const count = states.length;
  const decisions = Object.fromEntries(
    states.map(({medicine: {id}}) => [id, choices[id] ?? 'resume']),
  );
  const resumesAll = Object.values(decisions).every(
    decision => decision === 'resume',
  );
  // The button is not a footer, so that every medicine scrolls past before it is reached.
  return (
    <Screen header={<BackBar />}>
      <TitleForMember
        member={data.member}
        title={t('resume.title', {count})}
        subtitle={t('resume.message')}
      />
      {states.map(state => {
        const {id, name} = state.medicine;
        return (
          <ResumeReviewCard key={id} data={data} state={state}>
            {!medicineId && (
              <ResumeChoice
                medicineName={name}
                value={decisions[id]}
                onChange={decision => setChoices({...choices, [id]: decision})}
              />
            )}
          </ResumeReviewCard>
        );
      })}
      <Button
        icon={Check}
        label={resumesAll ? t('resume.confirm', {count}) : t('resume.save')}
        isLoading={isSaving}
        onPress={() =>
          saveAndGoBack(
            applyResumeDecisions(memberId, decisions),
            resumesAll ? t('resume.done', {count}) : t('resume.saved'),
          )
        }
      />
    </Screen>
  );
};
