import {useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BackBar, Button, EmptyState, Screen} from '../../shared/ui';

/** Replaces a screen whose member, medicine or record is no longer in the store. */
export const RemovedItemScreen = (): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<BackBar />}>
      <EmptyState
        icon={SearchX}
        color="violet"
        title={t('removedItem.title')}
        message={t('removedItem.message')}
      >
        <Button
          label={t('removedItem.home')}
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Home'}, {pop: true})
          }
        />
      </EmptyState>
    </Screen>
  );
};
