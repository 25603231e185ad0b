import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateAdherence} from '../../features/doses/calculateAdherence';
import {isPastMedicine} from '../../features/doses/medicineState';
import type {MemberData} from '../../features/entities/memberData';
import {listCountedDoses} from '../../features/insights/adherenceReport';
import {listMedicineOverviews} from '../../features/stock/medicineOverviews';
import type {MedicalRecord} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {Card, ListCard, SectionTitle} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';
import {AdherenceFigure} from './AdherenceFigure';
import {MedicineAdherenceRow} from './MedicineAdherenceRow';
import {StockRow} from './StockRow';

type RecordMedicineInsightsProps = {data: MemberData; record: MedicalRecord};

export const RecordMedicineInsights = ({
  data,
  record,
}: RecordMedicineInsightsProps): ReactNode => {
  const {t} = useTranslation('insights');
  const {formatDate} = useDateTimeFormatter();
  const {now} = useMemberTime(data.member);
  const memberId = data.member.id;
  const startDate = record.recordDate;
  const overviews = useMemo(
    () =>
      listMedicineOverviews(data, now).filter(
        ({medicine}) => medicine.recordId === record.id,
      ),
    [data, now, record.id],
  );
  const doses = useMemo(
    () =>
      listCountedDoses(
        data,
        startDate,
        now,
        overviews.map(({medicine}) => medicine),
      ),
    [data, startDate, now, overviews],
  );
  const medicineIds = overviews.map(({medicine}) => medicine.id);

  return (
    <>
      <SectionTitle
        title={t('adherence.since', {
          date: formatDate(startDate, 'shortWithYear'),
        })}
      />
      <Card>
        <AdherenceFigure
          adherence={calculateAdherence(doses)}
          listParams={{memberId, startDate, medicineIds}}
        />
      </Card>
      <SectionTitle title={t('record.medicines')} />
      {overviews.map(overview => (
        <ListCard key={overview.medicine.id}>
          <MedicineAdherenceRow
            memberId={memberId}
            state={overview}
            doses={doses}
            startDate={startDate}
          />
          {!isPastMedicine(overview) && (
            <StockRow memberId={memberId} overview={overview} />
          )}
        </ListCard>
      ))}
    </>
  );
};
