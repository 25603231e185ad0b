import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MemberData} from '../../features/entities/memberData';
import {selectHasFailedUpload} from '../../features/pages/pageStatus';
import {listRecordPages} from '../../features/records/recordQueries';
import type {MedicalRecord} from '../../shared/api/types';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {colors, radii, spacing, useIsNarrow} from '../../shared/theme';
import {Divider, Icon, layoutStyles, Text, Touchable} from '../../shared/ui';
import {PageStatusLabel} from '../pages/PageStatusLabel';
import {PageThumbnail} from '../pages/PageThumbnail';
import {recordTypeColors} from './recordTypeColors';

type RecordRowProps = {
  data: MemberData;
  record: MedicalRecord;
  isFirst: boolean;
  isLast: boolean;
};

/** One row of a month's card, which the first and last rows round off. */
export const RecordRow = ({
  data,
  record,
  isFirst,
  isLast,
}: RecordRowProps): ReactNode => {
  const {t} = useTranslation(['records', 'pages']);
  const navigation = useNavigation();
  const {formatDate} = useDateTimeFormatter();
  const isNarrow = useIsNarrow();
  const pages = listRecordPages(data, record.id);
  const summary = `${t(`types.${record.type}`)}, ${formatDate(record.recordDate, 'short')}`;
  const provider = record.doctorName ?? record.facility;
  const hasFailedUpload = useAppSelector(state =>
    selectHasFailedUpload(state, pages),
  );
  const warning = hasFailedUpload ? t('pages:status.uploadFailed') : null;
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <Touchable
        label={[record.title, summary, provider, warning]
          .filter(Boolean)
          .join(', ')}
        onPress={() =>
          navigation.navigate('RecordDetail', {
            memberId: data.member.id,
            recordId: record.id,
          })
        }
        style={styles.row}
      >
        <View style={styles.thumbnail}>
          <PageThumbnail
            page={pages[0]}
            color={recordTypeColors[record.type]}
          />
        </View>
        <View style={layoutStyles.fill}>
          <Text variant="itemTitle">{record.title}</Text>
          <Text color="textSecondary">{summary}</Text>
          {provider ? <Text color="textSecondary">{provider}</Text> : null}
          {warning ? (
            <PageStatusLabel status="uploadFailed" text={warning} />
          ) : null}
        </View>
        {!isNarrow && (
          <View style={styles.chevron}>
            <Icon icon={ChevronRight} color="textSecondary" />
          </View>
        )}
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  cell: {paddingHorizontal: spacing.gutter, backgroundColor: colors.surface},
  first: {
    paddingTop: spacing.tiny,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.tiny,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  thumbnail: {alignSelf: 'flex-start'},
  // The glyph is much narrower than its box, and large text needs that width.
  chevron: {marginLeft: -spacing.gap, marginRight: -spacing.small},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
});
