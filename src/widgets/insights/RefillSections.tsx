import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getDaysLeft, listRefills} from '../../features/insights/refills';
import type {MedicineOverview} from '../../features/stock/medicineOverviews';
import type {Member} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {addDays} from '../../shared/time';
import {ListCard, SectionTitle} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';
import {LowStockRow} from './LowStockRow';
import {MedicineLink} from './MedicineLink';

type RefillSectionsProps = {
  member: Member;
  overviews: readonly MedicineOverview[];
};

/** "Running low" and "Next refills". A section without medicines is omitted. */
export const RefillSections = ({
  member,
  overviews,
}: RefillSectionsProps): ReactNode => {
  const {t} = useTranslation('insights');
  const navigation = useNavigation();
  const {formatDate} = useDateTimeFormatter();
  const {today} = useMemberTime(member);
  const {low, upcoming} = listRefills(overviews);
  return (
    <>
      {low.length > 0 && (
        <>
          <SectionTitle title={t('refills.low')} />
          <ListCard>
            {low.map(state => (
              <LowStockRow
                key={state.medicine.id}
                memberId={member.id}
                state={state}
              />
            ))}
          </ListCard>
        </>
      )}
      {upcoming.length > 0 && (
        <>
          <SectionTitle title={t('refills.upcoming')} />
          <ListCard>
            {upcoming.map(state => (
              <MedicineLink
                key={state.medicine.id}
                state={state}
                detail={t('refills.dueDate', {
                  date: formatDate(addDays(today, getDaysLeft(state)), 'long'),
                })}
                onPress={() =>
                  navigation.navigate('MedicineDetail', {
                    memberId: member.id,
                    medicineId: state.medicine.id,
                  })
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
};
