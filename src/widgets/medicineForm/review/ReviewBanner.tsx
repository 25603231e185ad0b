import BellOff from 'lucide-react-native/icons/bell-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Review} from '../../../features/medicineForm/review';
import {isAsNeeded} from '../../../features/medicines/regimen';
import {Banner} from '../../../shared/ui';

type ReviewBannerProps = {review: Review};

/** States an effect of saving that the summary does not show. */
export const ReviewBanner = ({
  review: {draft, firstDose},
}: ReviewBannerProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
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
  if (draft.origin.kind === 'edit') {
    return null;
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
        message={t('review.restartMessage')}
      />
    )
  );
};
