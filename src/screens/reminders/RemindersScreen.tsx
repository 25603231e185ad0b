import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectSelectedMemberData} from '../../features/members/selectors';
import type {TabRoutes} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {layoutStyles, Screen, SegmentedControl} from '../../shared/ui';
import {FirstMedicineCard} from '../../widgets/doses/FirstMedicineCard';
import {HistoryList} from '../../widgets/doses/HistoryList';
import {TodayList} from '../../widgets/doses/TodayList';
import {UpcomingList} from '../../widgets/doses/UpcomingList';
import {MemberScreenTitle} from '../../widgets/members/MemberScreenTitle';
import {NotificationsBanner} from '../../widgets/reminders/NotificationsBanner';

const TABS = ['today', 'upcoming', 'history'] as const;

export const RemindersScreen = ({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Reminders'>): ReactNode => {
  const {t} = useTranslation(['doses', 'common']);
  const data = useAppSelector(selectSelectedMemberData);
  if (!data) {
    return null;
  }

  const title = (
    <MemberScreenTitle
      title={t('common:tabs.Reminders')}
      member={data.member}
    />
  );
  if (Object.keys(data.medicines).length === 0) {
    return (
      <Screen>
        {title}
        <FirstMedicineCard member={data.member} />
      </Screen>
    );
  }

  const selectedTab = route.params?.tab ?? 'today';
  const selectTab = (tab: (typeof TABS)[number]) => navigation.setParams({tab});
  const listProps = {data, header: <NotificationsBanner />};
  return (
    <Screen
      isScrollable={false}
      header={
        <View style={styles.header}>
          {title}
          <SegmentedControl
            options={TABS.map(tab => ({
              value: tab,
              label: t(`list.tabs.${tab}`),
            }))}
            value={selectedTab}
            onChange={selectTab}
          />
        </View>
      }
    >
      <View key={data.member.id} style={layoutStyles.fill}>
        {selectedTab === 'today' && (
          <TodayList
            {...listProps}
            onShowUpcoming={() => selectTab('upcoming')}
          />
        )}
        {selectedTab === 'upcoming' && <UpcomingList {...listProps} />}
        {selectedTab === 'history' && (
          <HistoryList {...listProps} onShowToday={() => selectTab('today')} />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
});
