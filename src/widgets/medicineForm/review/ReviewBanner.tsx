import BellOff from 'lucide-react-native/icons/bell-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDoseTime} from '../../../features/medicineForm/describeWarning';
import {isAsNeeded} from '../../../features/medicines/regimen';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {Banner} from '../../../shared/ui';
import type {ReviewCardProps} from '../formPageProps';

/** States an effect of saving that the summary does not show. */
export const ReviewBanner = ({
  today,
  review: {draft, firstDose, lastDose},
}: ReviewCardProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const formatter = useDateTimeFormatter();
  if (draft.inactiveMode) {
    return (
      <Banner
        tone="warning"
        icon={CirclePause}
        title={t(`review.${draft.inactiveMode}`)}
        message={t('review.inactiveMessage')}
      />
    );
  }
  if (!firstDose && !isAsNeeded(draft.dosage)) {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('review.noReminderTitle')}
        message={t('review.noReminderMessage')}
      />
    );
  }
  return (
    draft.origin.kind === 'restart' && (
      <Banner
        tone="accent"
        icon={RotateCcw}
        title={t('review.restartTitle')}
        message={
          lastDose
            ? t('dateQuestion.lastDose', {
                time: formatDoseTime(lastDose, today, formatter),
              })
            : undefined
        }
      />
    )
  );
};
