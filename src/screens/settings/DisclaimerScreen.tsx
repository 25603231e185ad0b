import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BackBar, Screen, ScreenTitle} from '../../shared/ui';
import {DisclaimerCards} from '../../widgets/account/DisclaimerCards';

export const DisclaimerScreen = (): ReactNode => {
  const {t} = useTranslation('settings');
  return (
    <Screen header={<BackBar />}>
      <ScreenTitle title={t('disclaimer')} />
      <DisclaimerCards />
    </Screen>
  );
};
