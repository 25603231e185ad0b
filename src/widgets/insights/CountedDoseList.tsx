import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateAdherence} from '../../features/doses/calculateAdherence';
import {groupIntoSlots} from '../../features/doses/slots';
import type {MemberData} from '../../features/entities/memberData';
import {listCountedDoses} from '../../features/insights/adherenceReport';
import {formatList} from '../../features/medicines/describeSchedule';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import type {LocalDate} from '../../shared/time';
import {Card, SegmentedControl, Text} from '../../shared/ui';
import {AdherenceSummary} from '../doses/AdherenceSummary';
import {SlotList} from '../doses/SlotList';
import {useMemberTime} from '../doses/useMemberTime';
import {TitleForMember} from '../medicines/TitleForMember';

type CountedDoseListProps = {
  data: MemberData;
  startDate: LocalDate;
  medicineIds?: string[];
};

/** The doses behind an adherence figure, newest first. */
export const CountedDoseList = ({
  data,
  startDate,
  medicineIds,
}: CountedDoseListProps): ReactNode => {
  const {t} = useTranslation('insights');
  const {formatDate} = useDateTimeFormatter();
  const {now} = useMemberTime(data.member);
  const [filter, setFilter] = useState<'all' | 'untaken'>('all');
  const medicines = useMemo(
    () => medicineIds?.flatMap(id => data.medicines[id] ?? []),
    [data.medicines, medicineIds],
  );
  const doses = useMemo(
    () => listCountedDoses(data, startDate, now, medicines),
    [data, startDate, now, medicines],
  );
  const slots = useMemo(
    () =>
      groupIntoSlots(
        doses.filter(dose => filter === 'all' || dose.status !== 'taken'),
      ).reverse(),
    [doses, filter],
  );

  return (
    <SlotList
      member={data.member}
      slots={slots}
      header={
        <>
          <TitleForMember
            member={data.member}
            title={t('doses.title')}
            subtitle={
              medicines
                ? formatList(medicines.map(({name}) => name))
                : t('doses.allMedicines')
            }
          />
          <Card>
            <Text variant="itemTitle">
              {t('adherence.since', {
                date: formatDate(startDate, 'shortWithYear'),
              })}
            </Text>
            <AdherenceSummary adherence={calculateAdherence(doses)} />
          </Card>
          <SegmentedControl
            options={[
              {value: 'all', label: t('doses.all')},
              {value: 'untaken', label: t('doses.untaken')},
            ]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      emptyState={
        <Text color="textSecondary" align="center">
          {t(`doses.empty.${filter}`)}
        </Text>
      }
    />
  );
};
