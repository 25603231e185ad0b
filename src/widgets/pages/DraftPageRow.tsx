import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DraftPage} from '../../features/records/saveRecord';
import {spacing} from '../../shared/theme';
import {
  IconButton,
  layoutStyles,
  Row,
  Text,
  useConfirmation,
} from '../../shared/ui';
import {PageThumbnail} from './PageThumbnail';
import type {PageDraft} from './usePageDraft';

type DraftPageRowProps = {draft: PageDraft; page: DraftPage; index: number};

export const DraftPageRow = ({
  draft,
  page,
  index,
}: DraftPageRowProps): ReactNode => {
  const {t} = useTranslation('pages');
  const requestConfirmation = useConfirmation();
  const pageNumber = index + 1;

  // The next page moves under the finger, so without this a double tap would remove two.
  const confirmRemoval = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('editor.removeTitle', {pageNumber}),
      confirmLabel: t('editor.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      draft.removePage(page.id);
    }
  };

  return (
    <Row style={styles.row}>
      <PageThumbnail page={page} />
      <Row wraps justify="space-between" style={layoutStyles.fill}>
        <Text variant="itemTitle">{t('page', {pageNumber})}</Text>
        <View style={styles.actions}>
          {draft.pages.length > 1 && (
            <>
              <IconButton
                icon={ArrowUp}
                label={t('editor.moveUp', {pageNumber})}
                isDisabled={index === 0}
                onPress={() => draft.movePage(page, index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={t('editor.moveDown', {pageNumber})}
                isDisabled={pageNumber === draft.pages.length}
                onPress={() => draft.movePage(page, index + 1)}
              />
            </>
          )}
          <IconButton
            variant="danger"
            icon={Trash}
            label={t('editor.remove', {pageNumber})}
            onPress={confirmRemoval}
          />
        </View>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.gutter, paddingVertical: spacing.gutter},
  actions: {flexDirection: 'row', gap: spacing.gap},
});
