import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import {findLinkedUserName} from '../../features/members/memberIdentity';
import type {DoseEvent, Member} from '../../shared/api/types';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {convertToLocalTime} from '../../shared/time';

/** The result writes "Taken at 8:02 AM" or "Skipped", and who marked it if the member is linked. */
export const useAnswerText = (
  member: Member,
): ((answer: DoseEvent) => string) => {
  const {t} = useTranslation('doses');
  const userId = useAppSelector(selectUserId);
  const {formatDate, formatTime} = useDateTimeFormatter();

  const describeStatus = ({takenAt, localDate}: DoseEvent): string => {
    if (takenAt === null) {
      return t('status.skipped');
    }
    const takenTime = convertToLocalTime(takenAt, member.timeZone);
    const time = formatTime(takenTime.timeOfDay);
    return takenTime.localDate === localDate
      ? t('answer.taken', {time})
      : t('answer.takenOnDate', {
          time,
          date: formatDate(takenTime.localDate, 'short'),
        });
  };

  return answer => {
    const linkedName = findLinkedUserName(member, answer.actedByUserId);
    return linkedName === null
      ? describeStatus(answer)
      : t('answer.markedBy', {
          answer: describeStatus(answer),
          name: answer.actedByUserId === userId ? t('answer.you') : linkedName,
        });
  };
};
