import ToggleRight from 'lucide-react-native/icons/toggle-right';
import type {ReactNode} from 'react';
import {Card, Divider, Icon, layoutStyles, Row, Text} from '../../shared/ui';

type SystemSwitchPreviewProps = {title: string; label: string};

/** A picture of the switch to turn on in the phone's settings. */
export const SystemSwitchPreview = ({
  title,
  label,
}: SystemSwitchPreviewProps): ReactNode => (
  <Card>
    <Text color="textSecondary">{title}</Text>
    <Divider />
    <Row>
      <Text variant="itemTitle" style={layoutStyles.fill}>
        {label}
      </Text>
      <Icon icon={ToggleRight} color="success" size={56} strokeWidth={1.8} />
    </Row>
  </Card>
);
