import Share from 'lucide-react-native/icons/share-2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectPageUri} from '../../features/pages/pageFilesSlice';
import {sharePages} from '../../features/pages/sharePages';
import type {RecordPage} from '../../shared/api/types';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {Button, layoutStyles, useToast} from '../../shared/ui';

type SharePagesButtonProps = {
  title: string;
  pages: RecordPage[];
  label?: string;
};

/** Renders nothing while none of `pages` is on this phone. */
export const SharePagesButton = ({
  title,
  pages,
  label,
}: SharePagesButtonProps): ReactNode => {
  const {t} = useTranslation('pages');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);
  const availableCount = useAppSelector(
    state => pages.filter(page => selectPageUri(state, page.id)).length,
  );

  const openShareSheet = async () => {
    setIsSharing(true);
    try {
      await dispatch(sharePages(title, pages));
    } catch {
      // Not reported, since the error's file path holds the record's title.
      showToast({tone: 'danger', message: t('share.failed')});
    } finally {
      setIsSharing(false);
    }
  };

  const defaultLabel =
    availableCount === pages.length
      ? t('share.all')
      : t('share.partial', {availableCount, pageCount: pages.length});
  return (
    availableCount > 0 && (
      <Button
        variant="secondary"
        icon={Share}
        label={label ?? defaultLabel}
        isLoading={isSharing}
        onPress={openShareSheet}
        style={layoutStyles.grow}
      />
    )
  );
};
