import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {getDoctorSummary} from '../../features/summary/doctorSummary';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {Card, ScreenTitle, SectionTitle, Text} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';
import {AdherenceFigure} from '../insights/AdherenceFigure';
import {MedicineGroupCard} from './MedicineGroupCard';
import {ProfileCard} from './ProfileCard';
import {SummaryLinks} from './SummaryLinks';

type SummaryContentProps = {data: MemberData};

export const SummaryContent = ({data}: SummaryContentProps): ReactNode => {
  const {t} = useTranslation('summary');
  const formatter = useDateTimeFormatter();
  const {now, localNow, getZoneNote} = useMemberTime(data.member);
  const summary = useMemo(
    () => getDoctorSummary(data, now, formatter),
    [data, now, formatter],
  );
  const memberId = data.member.id;
  const isInOtherTimeZone = getZoneNote(localNow) !== null;

  return (
    <>
      <ScreenTitle
        overline={t('title')}
        title={data.member.name}
        subtitle={
          isInOtherTimeZone
            ? `${summary.timestamp}. ${summary.timeZoneNote}`
            : summary.timestamp
        }
      />
      <ProfileCard memberId={memberId} fields={summary.profile} />
      {summary.syncNotes.length > 0 && (
        <Card>
          {summary.syncNotes.map(note => (
            <Text key={note} color="textSecondary">
              {note}
            </Text>
          ))}
        </Card>
      )}
      {summary.medicineGroups.map(group => (
        <MedicineGroupCard key={group.title} group={group} />
      ))}
      <SectionTitle title={t('adherence')} />
      <Card>
        <AdherenceFigure
          adherence={summary.adherence}
          listParams={{memberId, startDate: summary.adherenceStartDate}}
        />
      </Card>
      <SummaryLinks memberId={memberId} summary={summary} />
      <Text color="textSecondary" align="center">
        {t('disclaimer')}
      </Text>
    </>
  );
};
