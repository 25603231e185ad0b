import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, EmptyState, layoutStyles, Screen} from '../../shared/ui';

type FailureScreenProps = {
  cause: 'startupFailed' | 'crash';
  onRetry: () => void;
};

export const FailureScreen = ({
  cause,
  onRetry,
}: FailureScreenProps): ReactNode => {
  const {t} = useTranslation();
  return (
    <Screen>
      <View style={layoutStyles.centered}>
        <EmptyState
          icon={LifeBuoy}
          color="peach"
          title={t(`${cause}.title`)}
          message={t(`${cause}.message`)}
        >
          <Button
            icon={RotateCw}
            label={t('actions.retry')}
            onPress={onRetry}
          />
        </EmptyState>
      </View>
    </Screen>
  );
};
