import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RecordPage} from '../../shared/api/types';
import {spacing} from '../../shared/theme';
import {
  Button,
  Icon,
  layoutStyles,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../shared/ui';
import {PageStatusLabel} from './PageStatusLabel';
import {PageThumbnail} from './PageThumbnail';
import {usePageTransferState} from './usePageTransferState';

type PageRowProps = {page: RecordPage; pageNumber: number; onPress: () => void};

export const PageRow = ({
  page,
  pageNumber,
  onPress,
}: PageRowProps): ReactNode => {
  const {t} = useTranslation('pages');
  const transfer = usePageTransferState(page);
  const title = t('page', {pageNumber});
  const isCover = pageNumber === 1 && page.mimeType !== 'application/pdf';
  return (
    <View style={styles.row}>
      <Touchable
        label={`${title}, ${transfer.statusText}`}
        onPress={() => onPress()}
        style={layoutStyles.stack}
      >
        {isCover && <PageThumbnail page={page} size="cover" />}
        <Row>
          {!isCover && <PageThumbnail page={page} size="small" />}
          <View style={layoutStyles.fill}>
            <Text variant="itemTitle">{title}</Text>
            <PageStatusLabel
              status={transfer.status}
              text={transfer.statusText}
            />
          </View>
          <Icon icon={ChevronRight} color="textSecondary" />
        </Row>
      </Touchable>
      {transfer.fraction !== undefined && (
        <ProgressBar fraction={transfer.fraction} />
      )}
      {transfer.failureText !== undefined && (
        <>
          <Text color="textSecondary">{transfer.failureText}</Text>
          <Button
            variant="secondary"
            size="compact"
            icon={RotateCw}
            label={t('failures.retry')}
            accessibilityLabel={t('failures.retryPage', {pageNumber})}
            onPress={transfer.retryTransfer}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.gap, paddingVertical: spacing.gutter},
});
