import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {buildLocalDateTime} from '../../shared/time';
import {FirstMedicineCard} from '../doses/FirstMedicineCard';
import {DayCompleteCard} from './DayCompleteCard';
import {NextSlotText} from './NextSlotText';
import {SlotCard} from './SlotCard';
import {TodayStrip} from './TodayStrip';
import {useHomeAgenda} from './useHomeAgenda';

type HomeDoseCardsProps = {data: MemberData};

export const HomeDoseCards = ({data}: HomeDoseCardsProps): ReactNode => {
  const {t} = useTranslation('home');
  const {member} = data;
  const {cardSlots, todaySlots, nextSlot} = useHomeAgenda(data);

  if (Object.keys(data.medicines).length === 0) {
    return <FirstMedicineCard member={member} title={t('firstMedicine')} />;
  }
  const overview = (
    <>
      {todaySlots.length > 0 && (
        <TodayStrip member={member} slots={todaySlots} />
      )}
      {nextSlot && !cardSlots.includes(nextSlot) && (
        <NextSlotText member={member} slot={nextSlot} />
      )}
    </>
  );
  if (cardSlots.length === 0) {
    return (
      <DayCompleteCard todaySlots={todaySlots}>{overview}</DayCompleteCard>
    );
  }
  return cardSlots.map((slot, index) => (
    <SlotCard key={buildLocalDateTime(slot)} data={data} slot={slot}>
      {index === 0 && overview}
    </SlotCard>
  ));
};
