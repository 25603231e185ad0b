import BellRing from 'lucide-react-native/icons/bell-ring';
import Info from 'lucide-react-native/icons/info';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, IconTile, layoutStyles, Row, Text} from '../../shared/ui';

const STATEMENTS = [
  {name: 'purpose', icon: BellRing, color: 'violet'},
  {name: 'advice', icon: Info, color: 'amber'},
  {name: 'provider', icon: Stethoscope, color: 'mint'},
] as const;

export const DisclaimerCards = (): ReactNode => {
  const {t} = useTranslation('account');
  return STATEMENTS.map(({name, icon, color}) => (
    <Card key={name}>
      <Row>
        <IconTile icon={icon} color={color} />
        <Text role="heading" variant="itemTitle" style={layoutStyles.fill}>
          {t(`disclaimer.${name}Title`)}
        </Text>
      </Row>
      <Text color="textSecondary">{t(`disclaimer.${name}Message`)}</Text>
    </Card>
  ));
};
