import type {ReactNode} from 'react';
import {isSlotDue} from '../../features/doses/getHomeAgenda';
import type {MemberData} from '../../features/entities/memberData';
import {selectMembers} from '../../features/members/selectors';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {buildLocalDateTime} from '../../shared/time';
import {CompactBannersContext} from '../../shared/ui';
import {FirstMedicineCard} from '../doses/FirstMedicineCard';
import {DayCompleteCard} from './DayCompleteCard';
import {DueMemberBanner} from './DueMemberBanner';
import {NextSlotText} from './NextSlotText';
import {SlotCard} from './SlotCard';
import {TodayStrip} from './TodayStrip';
import {useHomeAgenda} from './useHomeAgenda';

type HomeDoseCardsProps = {
  data: MemberData;
  /** Shown first, and compact while a due or missed dose needs an answer. */
  banners: ReactNode;
};

export const HomeDoseCards = ({
  data,
  banners,
}: HomeDoseCardsProps): ReactNode => {
  const now = useAppSelector(selectNow);
  const {member} = data;
  const {cardSlots, todaySlots, nextSlot} = useHomeAgenda(data);
  const otherMemberBanners = useAppSelector(selectMembers)
    .filter(({id}) => id !== member.id)
    .map(other => <DueMemberBanner key={other.id} member={other} />);

  if (Object.keys(data.medicines).length === 0) {
    return (
      <>
        {banners}
        {otherMemberBanners}
        <FirstMedicineCard member={member} />
      </>
    );
  }
  const hasStartedSlot = cardSlots.some(slot => slot.scheduledAt <= now);
  // The overview names what comes next, so it follows the last due slot.
  const overviewSlot =
    cardSlots.filter(slot => isSlotDue(slot, now)).at(-1) ?? cardSlots[0];
  const overview = (
    <>
      {todaySlots.length > 0 && (
        <TodayStrip
          hasTitle={cardSlots.length > 0}
          member={member}
          slots={todaySlots}
        />
      )}
      {nextSlot && !cardSlots.includes(nextSlot) && (
        <NextSlotText member={member} slot={nextSlot} />
      )}
    </>
  );
  return (
    <>
      <CompactBannersContext value={hasStartedSlot}>
        {banners}
      </CompactBannersContext>
      {!hasStartedSlot && otherMemberBanners}
      {cardSlots.length === 0 && (
        <DayCompleteCard todaySlots={todaySlots}>{overview}</DayCompleteCard>
      )}
      {cardSlots.map(slot => (
        <SlotCard key={buildLocalDateTime(slot)} data={data} slot={slot}>
          {slot === overviewSlot && overview}
        </SlotCard>
      ))}
      {hasStartedSlot && otherMemberBanners}
    </>
  );
};
