import {uniqBy} from 'es-toolkit';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactNode} from 'react';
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
import {Banner, Button, Text, useSaveAction} from '../../shared/ui';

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
  return (
    <Banner
      tone="accent"
      icon={PencilLine}
      title={t('recentChanges.title', {count})}
    >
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
