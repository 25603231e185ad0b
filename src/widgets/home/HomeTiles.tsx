import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Pill from 'lucide-react-native/icons/pill';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useDeferredValue, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {useIsNarrow} from '../../shared/theme';
import {ChoiceGrid, ListCard, ListRow} from '../../shared/ui';
import {getTileSubtitles} from './getTileSubtitles';
import {HomeTile, type HomeTileProps} from './HomeTile';

type HomeTilesProps = {data: MemberData};

export const HomeTiles = ({data}: HomeTilesProps): ReactNode => {
  const {t} = useTranslation('home');
  const {navigate} = useNavigation();
  const formatter = useDateTimeFormatter();
  const isNarrow = useIsNarrow();
  const memberId = data.member.id;
  // Deferred, so that an answer is drawn before every medicine's stock is replayed.
  const deferredData = useDeferredValue(data);
  const deferredNow = useDeferredValue(useAppSelector(selectNow));
  const subtitles = useMemo(
    () => getTileSubtitles(deferredData, deferredNow, formatter),
    [deferredData, deferredNow, formatter],
  );

  const getTexts = (name: keyof typeof subtitles) => ({
    title: t(`tiles.${name}`),
    subtitle: subtitles[name],
  });
  const tiles: HomeTileProps[] = [
    {
      ...getTexts('medicines'),
      icon: Pill,
      iconColor: 'violet',
      onPress: () => navigate('Tabs', {screen: 'Medicines'}),
    },
    {
      ...getTexts('records'),
      icon: FolderHeart,
      iconColor: 'amber',
      onPress: () => navigate('Tabs', {screen: 'Records'}),
    },
    {
      ...getTexts('reminders'),
      icon: Bell,
      iconColor: 'sky',
      onPress: () =>
        navigate('Tabs', {screen: 'Reminders', params: {tab: 'today'}}),
    },
    {
      ...getTexts('insights'),
      icon: ChartColumn,
      iconColor: 'mint',
      onPress: () => navigate('Insights'),
    },
    {
      ...getTexts('scan'),
      icon: ScanLine,
      iconColor: 'peach',
      onPress: () => navigate('Scan', {memberId}),
    },
    {
      ...getTexts('doctor'),
      icon: Stethoscope,
      iconColor: 'rose',
      onPress: () => navigate('DoctorSummary', {memberId}),
    },
  ];

  return isNarrow ? (
    <ListCard>
      {tiles.map(tile => (
        <ListRow key={tile.title} {...tile} />
      ))}
    </ListCard>
  ) : (
    <ChoiceGrid>
      {tiles.map(tile => (
        <HomeTile key={tile.title} {...tile} />
      ))}
    </ChoiceGrid>
  );
};
