import {compact, upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import {findLinkedUserName} from '../../features/members/memberIdentity';
import type {DoseEvent, Member} from '../../shared/api/types';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {convertToLocalTime} from '../../shared/time';

/** Both texts name who answered when the member is linked. */
type AnswerText = {
  /** "Taken at 8:02 AM" or "Skipped". */
  describeAnswer: (answer: DoseEvent) => string;
  /** "At 8:02 AM" or an empty string, for use below a title that states the status. */
  describeAnswerDetail: (answer: DoseEvent) => string;
};

export const useAnswerText = (member: Member): AnswerText => {
  const {t} = useTranslation('doses');
  const userId = useAppSelector(selectUserId);
  const {formatDate, formatTime} = useDateTimeFormatter();

  const describeTakenTime = ({takenAt, localDate}: DoseEvent) => {
    if (takenAt === null) {
      return null;
    }
    const takenTime = convertToLocalTime(takenAt, member.timeZone);
    const time = formatTime(takenTime.timeOfDay);
    return takenTime.localDate === localDate
      ? t('time.at', {time})
      : t('time.onDateAt', {
          time,
          date: formatDate(takenTime.localDate, 'short'),
        });
  };

  const describeAuthor = ({actedByUserId}: DoseEvent) => {
    const name = findLinkedUserName(member, actedByUserId);
    return (
      name &&
      t('answer.markedBy', {
        name: actedByUserId === userId ? t('answer.you') : name,
      })
    );
  };

  return {
    describeAnswer: answer => {
      const when = describeTakenTime(answer);
      const status = when ? t('answer.taken', {when}) : t('status.skipped');
      return compact([status, describeAuthor(answer)]).join(', ');
    },
    describeAnswerDetail: answer =>
      upperFirst(
        compact([describeTakenTime(answer), describeAuthor(answer)]).join(', '),
      ),
  };
};
