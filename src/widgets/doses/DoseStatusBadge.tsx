import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlotStatus} from '../../features/doses/slotStatus';
import {Badge} from '../../shared/ui';
import {statusAppearances} from './statusAppearances';

type DoseStatusBadgeProps = {status: SlotStatus};

export const DoseStatusBadge = ({status}: DoseStatusBadgeProps): ReactNode => {
  const {t} = useTranslation('doses');
  return <Badge label={t(`status.${status}`)} {...statusAppearances[status]} />;
};
