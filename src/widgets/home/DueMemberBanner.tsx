import {useNavigation} from '@react-navigation/native';
import {upperFirst} from 'es-toolkit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isUnanswered} from '../../features/doses/dose';
import {buildSlotId} from '../../features/doses/slots';
import type {Member} from '../../shared/api/types';
import {ActionBanner} from '../../shared/ui';
import {useDueSlot} from '../doses/useDueSlot';
import {useMemberTime} from '../doses/useMemberTime';
import {useMemberLabels} from '../members/useMemberLabels';

type DueMemberBannerProps = {member: Member};

/** For a member who is not selected. Renders nothing unless a dose of theirs is due. */
export const DueMemberBanner = ({member}: DueMemberBannerProps): ReactNode => {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {labelInSentence} = useMemberLabels(member);
  const {describeTime} = useMemberTime(member);
  const slot = useDueSlot(member.id);
  return (
    slot && (
      <ActionBanner
        tone="accent"
        icon={BellRing}
        title={t('dueMember.title', {
          count: slot.doses.filter(isUnanswered).length,
          name: labelInSentence,
        })}
        message={upperFirst(describeTime(slot))}
        actionLabel={t('dueMember.action')}
        onAction={() =>
          navigation.navigate('Dose', buildSlotId(member.id, slot))
        }
      />
    )
  );
};
