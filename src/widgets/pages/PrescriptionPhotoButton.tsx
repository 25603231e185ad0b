import {useNavigation} from '@react-navigation/native';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MemberData} from '../../features/entities/memberData';
import {listRecordPages} from '../../features/records/recordQueries';
import {colors, radii, spacing} from '../../shared/theme';
import {Icon, layoutStyles, Text, Touchable} from '../../shared/ui';
import {PageThumbnail} from './PageThumbnail';

type PrescriptionPhotoButtonProps = {data: MemberData; recordId: string};

/** Opens the record's pages above the current screen. Renders nothing when it has none. */
export const PrescriptionPhotoButton = ({
  data,
  recordId,
}: PrescriptionPhotoButtonProps): ReactNode => {
  const {t} = useTranslation('pages');
  const navigation = useNavigation();
  const [firstPage] = listRecordPages(data, recordId);
  return (
    firstPage && (
      <Touchable
        label={t('viewPrescription')}
        onPress={() =>
          navigation.navigate('PageViewer', {
            memberId: data.member.id,
            recordId,
          })
        }
        style={styles.button}
      >
        <PageThumbnail page={firstPage} size="small" />
        <Text variant="bodyStrong" color="accentText" style={layoutStyles.fill}>
          {t('viewPrescription')}
        </Text>
        <Icon icon={ZoomIn} color="accentText" />
      </Touchable>
    )
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.small,
    paddingRight: spacing.gutter,
    borderRadius: radii.field,
    backgroundColor: colors.accentSurface,
  },
});
