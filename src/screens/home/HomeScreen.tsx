import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {selectSelectedMemberData} from '../../features/members/selectors';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {colors, spacing} from '../../shared/theme';
import {convertToLocalTime} from '../../shared/time';
import {DoubleTapGuard, GradientFill, LightStatusBar} from '../../shared/ui';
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
import {UnsavedPagesBanner} from '../../widgets/records/UnsavedPagesBanner';
import {NotificationsBanner} from '../../widgets/reminders/NotificationsBanner';
import {TimeZoneQuestion} from '../../widgets/reminders/TimeZoneQuestion';
import {BackupBanner} from '../../widgets/sync/BackupBanner';

export const HomeScreen = (): ReactNode => {
  const insets = useSafeAreaInsets();
  const data = useAppSelector(selectSelectedMemberData);
  const now = useAppSelector(selectNow);
  if (!data) {
    return null;
  }
  // As the list's key, it scrolls back to the dose cards on a new day.
  const today = convertToLocalTime(now, data.member.timeZone).localDate;
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={{height: insets.top}}>
        <GradientFill direction="horizontal" />
      </View>
      <ScrollView key={today} bounces={false}>
        <HomeHeader member={data.member} />
        <DoubleTapGuard
          key={data.member.id}
          restartsOnResize
          style={styles.content}
        >
          <LinkRequestBanners />
          <DuplicatedMedicinesBanner />
          <ScheduleConflictBanner data={data} />
          <RecentChangeBanner data={data} />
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
          <PeerDeliveryBanner member={data.member} />
          <UnsavedPagesBanner data={data} />
          <AsNeededSection data={data} />
          <FirstRecordButton data={data} />
          <HomeTiles data={data} />
        </DoubleTapGuard>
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
