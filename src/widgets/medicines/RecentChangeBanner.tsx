import {uniqBy} from 'es-toolkit';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectUserId} from '../../features/account/accountSlice';
import type {MemberData} from '../../features/entities/memberData';
import {describeChange} from '../../features/medicineChanges/describeChange';
import {listRecentPeerChanges} from '../../features/medicineChanges/listMedicineChanges';
import {joinNumbersToUnits} from '../../features/medicines/formatDose';
import {changesDismissed} from '../../features/members/memberSettingsSlice';
import {commitAction} from '../../shared/store/commitAction';
import {selectNow} from '../../shared/store/deviceSlice';
import {
  useAppDispatch,
  useAppSelector,
  useDateTimeFormatter,
} from '../../shared/store/hooks';
import {
  ActionBanner,
  Banner,
  Button,
  Text,
  useSaveAction,
} from '../../shared/ui';

// A longer list would push Home's dose card out of view.
const MAX_INLINE_CHANGE_COUNT = 2;

type RecentChangeBannerProps = {data: MemberData};

/** Says what the member's other linked account changed, for two days or until it is dismissed. */
export const RecentChangeBanner = ({
  data,
}: RecentChangeBannerProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const dispatch = useAppDispatch();
  const formatter = useDateTimeFormatter();
  const {runSave} = useSaveAction();
  const userId = useAppSelector(selectUserId);
  const now = useAppSelector(selectNow);
  const [isExpanded, setIsExpanded] = useState(false);
  const memberId = data.member.id;
  const dismissedIds = useAppSelector(
    state => state.memberSettings.dismissedChangeIds[memberId],
  );
  const recentChanges = listRecentPeerChanges(data, userId, now);
  const changes = recentChanges.filter(
    ({version}) => !dismissedIds?.includes(version.id),
  );
  if (changes.length === 0) {
    return null;
  }

  const dismissChanges = () => {
    const changeIds = recentChanges.map(({version}) => version.id);
    return dispatch(commitAction(changesDismissed({memberId, changeIds})));
  };

  const count = uniqBy(changes, ({medicine}) => medicine.id).length;
  const title = t('recentChanges.title', {count});
  if (changes.length > MAX_INLINE_CHANGE_COUNT && !isExpanded) {
    return (
      <ActionBanner
        tone="accent"
        icon={PencilLine}
        title={title}
        actionLabel={t('recentChanges.expand')}
        onAction={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Banner tone="accent" icon={PencilLine} title={title}>
      {changes.map(change => (
        <View key={change.version.id} accessible>
          <Text variant="bodyStrong">{change.medicine.name}</Text>
          <Text>
            {joinNumbersToUnits(
              describeChange(change, data.member, userId, formatter),
            )}
          </Text>
        </View>
      ))}
      <Button
        variant="inverse"
        size="compact"
        label={t('recentChanges.dismiss')}
        onPress={() => runSave(dismissChanges)}
      />
    </Banner>
  );
};
