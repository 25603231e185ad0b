import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {selectSelectedMemberData} from '../../features/members/selectors';
import {useAppSelector} from '../../shared/store/hooks';
import {colors, spacing} from '../../shared/theme';
import {GradientFill, LightStatusBar} from '../../shared/ui';
import {DuplicatedMedicinesBanner} from '../../widgets/family/DuplicatedMedicinesBanner';
import {LinkRequestBanners} from '../../widgets/family/LinkRequestBanners';
import {PeerDeliveryBanner} from '../../widgets/family/PeerDeliveryBanner';
import {AsNeededSection} from '../../widgets/home/AsNeededSection';
import {FirstRecordButton} from '../../widgets/home/FirstRecordButton';
import {HomeDoseCards} from '../../widgets/home/HomeDoseCards';
import {HomeHeader} from '../../widgets/home/HomeHeader';
import {HomeTiles} from '../../widgets/home/HomeTiles';
import {PausedBanner} from '../../widgets/medicines/PausedBanner';
import {RecentChangeBanner} from '../../widgets/medicines/RecentChangeBanner';
import {ScheduleConflictBanner} from '../../widgets/medicines/ScheduleConflictBanner';
import {NotificationsBanner} from '../../widgets/reminders/NotificationsBanner';
import {TimeZoneQuestion} from '../../widgets/reminders/TimeZoneQuestion';
import {BackupBanner} from '../../widgets/sync/BackupBanner';

export const HomeScreen = (): ReactNode => {
  const insets = useSafeAreaInsets();
  const data = useAppSelector(selectSelectedMemberData);
  if (!data) {
    return null;
  }
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={{height: insets.top}}>
        <GradientFill direction="horizontal" />
      </View>
      <ScrollView bounces={false}>
        <HomeHeader member={data.member} />
        <View key={data.member.id} style={styles.content}>
          <LinkRequestBanners />
          <DuplicatedMedicinesBanner />
          <ScheduleConflictBanner data={data} />
          <HomeDoseCards
            data={data}
            banners={
              <>
                <BackupBanner />
                <NotificationsBanner />
                <TimeZoneQuestion />
                <PausedBanner data={data} />
              </>
            }
          />
          <RecentChangeBanner data={data} />
          <PeerDeliveryBanner member={data.member} />
          <AsNeededSection data={data} />
          <FirstRecordButton data={data} />
          <HomeTiles data={data} />
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.card,
  },
});
