import Circle from 'lucide-react-native/icons/circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDoseName} from '../../features/doses/describeDose';
import type {Dose} from '../../features/doses/dose';
import type {Member} from '../../shared/api/types';
import {Button, Row} from '../../shared/ui';
import {buttonStyles} from './buttonStyles';
import {useSlotActions} from './useSlotActions';

type DoseCardActionsProps = {member: Member; dose: Dose};

export const DoseCardActions = ({
  member,
  dose,
}: DoseCardActionsProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {takeLabel, takeDoses, skipDoses} = useSlotActions(member, dose, [
    dose,
  ]);
  const name = formatDoseName(dose);
  return (
    <Row wraps>
      <Button
        variant="secondary"
        size="compact"
        icon={dose.status === 'missed' ? undefined : Circle}
        label={takeLabel}
        accessibilityLabel={`${takeLabel}: ${name}`}
        onPress={takeDoses}
        style={buttonStyles.halfWidth}
      />
      <Button
        variant="neutral"
        size="compact"
        label={t('actions.skip')}
        accessibilityLabel={`${t('actions.skip')}: ${name}`}
        onPress={skipDoses}
        style={buttonStyles.halfWidth}
      />
    </Row>
  );
};
