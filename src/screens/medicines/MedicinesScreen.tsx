import {useNavigation} from '@react-navigation/native';
import {partition} from 'es-toolkit';
import Archive from 'lucide-react-native/icons/archive';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isPastMedicine} from '../../features/doses/medicineState';
import {selectSelectedMemberData} from '../../features/members/selectors';
import {listMedicineOverviews} from '../../features/stock/medicineOverviews';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {Button, EmptyState, Screen, SegmentedControl} from '../../shared/ui';
import {CurrentMedicines} from '../../widgets/medicines/CurrentMedicines';
import {MedicineCard} from '../../widgets/medicines/MedicineCard';
import {PausedBanner} from '../../widgets/medicines/PausedBanner';
import {ScheduleConflictBanner} from '../../widgets/medicines/ScheduleConflictBanner';
import {MemberScreenTitle} from '../../widgets/members/MemberScreenTitle';

export const MedicinesScreen = (): ReactNode => {
  const {t} = useTranslation(['medicines', 'common']);
  const navigation = useNavigation();
  const data = useAppSelector(selectSelectedMemberData);
  const now = useAppSelector(selectNow);
  const [tab, setTab] = useState<'current' | 'past'>('current');
  const [pastOverviews, currentOverviews] = useMemo(
    () =>
      partition(data ? listMedicineOverviews(data, now) : [], isPastMedicine),
    [data, now],
  );
  if (!data) {
    return <Screen />;
  }
  const {member} = data;
  const hasPast = pastOverviews.length > 0;
  const hasCurrent = currentOverviews.length > 0;

  const openForm = () => {
    setTab('current');
    navigation.navigate('MedicineForm', {memberId: member.id});
  };

  const currentContent = hasCurrent ? (
    <>
      <PausedBanner data={data} />
      <CurrentMedicines member={member} overviews={currentOverviews} />
    </>
  ) : (
    <EmptyState
      icon={Pill}
      color="rose"
      title={t(hasPast ? 'list.noCurrentTitle' : 'list.emptyTitle')}
      message={t(hasPast ? 'list.noCurrentMessage' : 'list.emptyMessage')}
    >
      <Button icon={Plus} label={t('list.add')} onPress={openForm} />
    </EmptyState>
  );

  const pastContent = hasPast ? (
    pastOverviews.map(overview => (
      <MedicineCard
        key={overview.medicine.id}
        member={member}
        overview={overview}
      />
    ))
  ) : (
    <EmptyState
      icon={Archive}
      color="violet"
      title={t('list.noPastTitle')}
      message={t('list.noPastMessage')}
    >
      <Button
        variant="secondary"
        label={t('list.showCurrent')}
        onPress={() => setTab('current')}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <MemberScreenTitle title={t('common:tabs.Medicines')} member={member}>
        <Button
          icon={Plus}
          label={t('common:actions.add')}
          onPress={openForm}
        />
      </MemberScreenTitle>
      <SegmentedControl
        value={tab}
        onChange={setTab}
        options={[
          {value: 'current', label: t('list.current')},
          {value: 'past', label: t('list.past')},
        ]}
      />
      <ScheduleConflictBanner data={data} />
      {tab === 'current' ? currentContent : pastContent}
    </Screen>
  );
};
