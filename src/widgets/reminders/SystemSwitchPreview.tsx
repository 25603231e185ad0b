import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Rect} from 'react-native-svg';
import {colors} from '../../shared/theme';
import {Card, layoutStyles, Row, Text} from '../../shared/ui';

type SystemSwitchPreviewProps = {label: string};

/** A picture of the switch to turn on in the phone's settings. */
export const SystemSwitchPreview = ({
  label,
}: SystemSwitchPreviewProps): ReactNode => {
  const {t} = useTranslation('reminders');
  return (
    <View style={layoutStyles.stack}>
      <Text variant="bodyStrong" color="textOnGradient" align="center">
        {t('setup.switchCaption')}
      </Text>
      <Card>
        <Row>
          <Text variant="itemTitle" style={layoutStyles.fill}>
            {label}
          </Text>
          <Svg width={56} height={34}>
            <Rect width={56} height={34} rx={17} fill={colors.success} />
            <Circle cx={39} cy={17} r={13} fill={colors.surface} />
          </Svg>
        </Row>
      </Card>
    </View>
  );
};
