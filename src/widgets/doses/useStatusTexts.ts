import {useTranslation} from 'react-i18next';
import type {Dose} from '../../features/doses/dose';
import type {Member} from '../../shared/api/types';
import {useAnswerText} from './useAnswerText';

type StatusTexts = {
  /** Set when one text describes every dose. */
  sharedText: string | null;
  /** Otherwise one entry per dose, null for a pending one. */
  statusTexts: (string | null)[];
};

export const useStatusTexts = (member: Member, doses: Dose[]): StatusTexts => {
  const {t} = useTranslation('doses');
  const {describeAnswer} = useAnswerText(member);
  const statusTexts = doses.map(({answer, status}) => {
    if (answer) {
      return describeAnswer(answer);
    }
    return status === 'missed' ? t('status.missed') : null;
  });
  const [firstText = null] = statusTexts;
  return statusTexts.every(text => text === firstText)
    ? {sharedText: firstText, statusTexts: []}
    : {sharedText: null, statusTexts};
};
