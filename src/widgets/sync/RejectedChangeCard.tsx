import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectMemberData} from '../../features/entities/selectors';
import {selectHasSeveralMembers} from '../../features/members/selectors';
import {describeMutation} from '../../features/sync/describeMutation';
import {
  discardRejectedChange,
  findSubjectName,
  type RejectedChange,
} from '../../features/sync/rejectedChanges';
import {
  useAppDispatch,
  useAppSelector,
  useDateTimeFormatter,
} from '../../shared/store/hooks';
import {colors, radii, spacing} from '../../shared/theme';
import {
  Button,
  Card,
  DetailRow,
  DividedList,
  IconTile,
  layoutStyles,
  Row,
  Text,
  useConfirmation,
  useSaveAction,
} from '../../shared/ui';

const COLLAPSED_DETAIL_COUNT = 5;

const SUBJECT_ICONS = {
  member: {icon: UserRound, color: 'peach'},
  medicine: {icon: Pill, color: 'sky'},
  record: {icon: FileText, color: 'violet'},
} as const;

type RejectedChangeCardProps = {
  change: RejectedChange;
  isRetrying: boolean;
  isDisabled: boolean;
  onRetry: () => void;
};

export const RejectedChangeCard = ({
  change,
  isRetrying,
  isDisabled,
  onRetry,
}: RejectedChangeCardProps): ReactNode => {
  const {t} = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const formatter = useDateTimeFormatter();
  const requestConfirmation = useConfirmation();
  const {runSave} = useSaveAction();
  const data = useAppSelector(state =>
    selectMemberData(state, change.memberId),
  );
  const hasSeveralMembers = useAppSelector(selectHasSeveralMembers);
  const [isExpanded, setIsExpanded] = useState(false);

  const subjectLabel = t(`rejected.subject.${change.subject.type}`);
  const name = findSubjectName(data, change.subject) ?? subjectLabel;
  const subtitle =
    data && hasSeveralMembers && change.subject.type !== 'member'
      ? t('rejected.subjectFor', {
          subject: subjectLabel,
          name: data.member.name,
        })
      : subjectLabel;
  const details = change.mutations.flatMap(mutation =>
    describeMutation(mutation, formatter),
  );
  const visibleDetails = isExpanded
    ? details
    : details.slice(0, COLLAPSED_DETAIL_COUNT);

  const discardChange = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('rejected.discardTitle'),
      message: change.isCreation
        ? t('rejected.discardCreation', {name})
        : t('rejected.discardEdit', {name}),
      confirmLabel: t('rejected.confirmDiscard'),
      cancelLabel: t('rejected.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runSave(() => dispatch(discardRejectedChange(change)));
    }
  };

  return (
    <Card>
      <Row>
        <IconTile {...SUBJECT_ICONS[change.subject.type]} />
        <Text color="textSecondary" style={layoutStyles.fill}>
          {subtitle}
        </Text>
      </Row>
      <Text role="heading" variant="itemTitle">
        {name}
      </Text>
      <View style={styles.reason}>
        <Text color="warning">{t(`rejected.reason.${change.reason}`)}</Text>
      </View>
      <DividedList>
        {visibleDetails.map((detail, index) => (
          <DetailRow key={index} {...detail} />
        ))}
      </DividedList>
      {visibleDetails.length < details.length && (
        <Button
          variant="text"
          size="compact"
          label={t('rejected.showAll', {count: details.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Row wraps>
        <Button
          variant="secondary"
          size="compact"
          label={t('common:actions.retry')}
          accessibilityLabel={t('rejected.retryLabel', {name})}
          isLoading={isRetrying}
          isDisabled={isDisabled}
          onPress={onRetry}
          style={layoutStyles.grow}
        />
        <Button
          variant="danger"
          size="compact"
          label={t('rejected.discard')}
          accessibilityLabel={t('rejected.discardLabel', {name})}
          isDisabled={isDisabled}
          onPress={discardChange}
          style={layoutStyles.grow}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  reason: {
    padding: spacing.gutter,
    borderRadius: radii.field,
    backgroundColor: colors.warningSurface,
  },
});
