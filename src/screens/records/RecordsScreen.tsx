import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps} from '@react-navigation/native';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSelectedMemberData} from '../../features/members/selectors';
import {listRecords} from '../../features/records/recordQueries';
import type {ScreenProps, TabRoutes} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {Button, EmptyState, Screen, Skeleton} from '../../shared/ui';
import {MemberScreenTitle} from '../../widgets/members/MemberScreenTitle';
import {RecordList} from '../../widgets/records/RecordList';
import {UnsavedPagesBanner} from '../../widgets/records/UnsavedPagesBanner';

type RecordsScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, 'Records'>,
  ScreenProps<'Tabs'>
>;

export const RecordsScreen = ({
  navigation,
  route,
}: RecordsScreenProps): ReactNode => {
  const {t} = useTranslation(['records', 'common']);
  const data = useAppSelector(selectSelectedMemberData);
  if (!data) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }

  const memberId = data.member.id;
  const openForm = () => navigation.navigate('RecordForm', {memberId});
  const header = (
    <>
      <MemberScreenTitle title={t('common:tabs.Records')} member={data.member}>
        <Button
          size="compact"
          icon={Plus}
          label={t('common:actions.add')}
          accessibilityLabel={t('list.add')}
          onPress={openForm}
        />
      </MemberScreenTitle>
      <UnsavedPagesBanner data={data} />
    </>
  );

  if (listRecords(data).length === 0) {
    return (
      <Screen>
        {header}
        <EmptyState
          icon={FolderHeart}
          color="amber"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          <Button label={t('list.addFirst')} onPress={openForm} />
          <Button
            variant="secondary"
            label={t('scan.title')}
            onPress={() => navigation.navigate('Scan', {memberId})}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <RecordList
        key={memberId}
        data={data}
        header={header}
        type={route.params?.type ?? null}
        onTypeChange={type => navigation.setParams({type: type ?? undefined})}
      />
    </Screen>
  );
};
