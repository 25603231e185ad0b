import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectHasFailedUpload} from '../../features/pages/pageStatus';
import type {RecordPage} from '../../shared/api/types';
import {useAppSelector} from '../../shared/store/hooks';
import {Button, ListCard} from '../../shared/ui';
import {PageRow} from './PageRow';
import {usePrioritizedPages} from './usePrioritizedPages';

const COLLAPSED_PAGE_COUNT = 3;

type PageListProps = {pages: RecordPage[]; onOpenPage: (index: number) => void};

/** A record's pages with their transfer states. A long list is collapsed unless an upload failed. */
export const PageList = ({pages, onOpenPage}: PageListProps): ReactNode => {
  const {t} = useTranslation('pages');
  const [isExpanded, setIsExpanded] = useState(false);
  const hasFailedUpload = useAppSelector(state =>
    selectHasFailedUpload(state, pages),
  );
  usePrioritizedPages(pages);
  const visiblePages =
    isExpanded || hasFailedUpload
      ? pages
      : pages.slice(0, COLLAPSED_PAGE_COUNT);
  return (
    <ListCard>
      {visiblePages.map((page, index) => (
        <PageRow
          key={page.id}
          page={page}
          pageNumber={index + 1}
          onPress={() => onOpenPage(index)}
        />
      ))}
      {visiblePages.length < pages.length && (
        <Button
          variant="text"
          label={t('showAllPages', {count: pages.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
};
