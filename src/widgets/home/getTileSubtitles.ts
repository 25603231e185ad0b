import {calculateAdherence} from '../../features/doses/calculateAdherence';
import {isPastMedicine} from '../../features/doses/medicineState';
import {listScheduledSlots} from '../../features/doses/slots';
import type {MemberData} from '../../features/entities/memberData';
import {listMedicineOverviews} from '../../features/stock/medicineOverviews';
import {i18n} from '../../shared/i18n';
import {
  addDays,
  convertToLocalTime,
  type DateTimeFormatter,
} from '../../shared/time';

type TileName =
  'medicines' | 'records' | 'reminders' | 'insights' | 'scan' | 'doctor';

const ADHERENCE_DAY_COUNT = 7;

export const getTileSubtitles = (
  data: MemberData,
  now: number,
  {formatDate}: DateTimeFormatter,
): Record<TileName, string> => {
  const t = i18n.getFixedT(null, 'home', 'subtitles');
  const today = convertToLocalTime(now, data.member.timeZone).localDate;
  const startDate = addDays(today, 1 - ADHERENCE_DAY_COUNT);
  const slots = listScheduledSlots(data, {startDate, endDate: today}, now);
  const pendingSlots = slots.filter(slot =>
    slot.doses.some(dose => dose.status === 'pending'),
  );
  const {percent} = calculateAdherence(slots.flatMap(slot => slot.doses));
  const medicines = listMedicineOverviews(data, now).filter(
    overview => !isPastMedicine(overview),
  );
  const lowStockCount = medicines.filter(({stock}) => stock?.isLow).length;
  const records = Object.values(data.records);
  const lastScanDate = records
    .filter(record => record.source === 'scan')
    .map(record => record.recordDate)
    .sort()
    .at(-1);

  return {
    medicines:
      lowStockCount > 0
        ? t('lowStock', {count: lowStockCount})
        : t('medicines', {count: medicines.length}),
    records: t('records', {count: records.length}),
    reminders: t('reminders', {count: pendingSlots.length}),
    insights: percent === null ? t('noAdherence') : t('adherence', {percent}),
    scan: lastScanDate
      ? t('lastScan', {date: formatDate(lastScanDate, 'shortWithYear')})
      : t('noScan'),
    doctor: t('doctor', {count: medicines.length}),
  };
};
