import {clamp} from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SwipeDirection} from 'react-native-zoom-toolkit';
import {selectPageUri} from '../../features/pages/pageFilesSlice';
import type {RecordPage} from '../../shared/api/types';
import {useAppSelector} from '../../shared/store/hooks';
import {IconButton, Row} from '../../shared/ui';
import {DarkScreen} from './DarkScreen';
import {MissingPageMessage} from './MissingPageMessage';
import {PageContent} from './PageContent';
import {SharePagesButton} from './SharePagesButton';
import {usePrioritizedPages} from './usePrioritizedPages';
import {MAX_ZOOM, MIN_ZOOM, ZOOM_STEP} from './zoomLevels';

const PAGE_OFFSETS: Record<SwipeDirection, number> = {
  left: 1,
  right: -1,
  up: 0,
  down: 0,
};

type PageViewerProps = {
  recordTitle: string;
  page: RecordPage;
  pageIndex: number;
  pages: RecordPage[];
  onPageIndexChange: (pageIndex: number) => void;
  onClose: () => void;
};

export const PageViewer = ({
  recordTitle,
  page,
  pageIndex,
  pages,
  onPageIndexChange,
  onClose,
}: PageViewerProps): ReactNode => {
  const {t} = useTranslation('pages');
  const uri = useAppSelector(state => selectPageUri(state, page.id));
  const [zoom, setZoom] = useState(MIN_ZOOM);
  usePrioritizedPages(pages);
  const pageCount = pages.length;
  const hasSeveralPages = pageCount > 1;
  const title = hasSeveralPages
    ? t('pageOfCount', {pageNumber: pageIndex + 1, pageCount})
    : t(page.mimeType === 'application/pdf' ? 'pdf' : 'photo');

  const changeZoom = (offset: number) =>
    setZoom(clamp(zoom + offset, MIN_ZOOM, MAX_ZOOM));

  const changePage = (offset: number) => {
    setZoom(MIN_ZOOM);
    onPageIndexChange(clamp(pageIndex + offset, 0, pageCount - 1));
  };

  const handleSwipe = (direction: SwipeDirection) => {
    if (zoom === MIN_ZOOM) {
      changePage(PAGE_OFFSETS[direction]);
    }
  };

  const toolbar = (
    <Row justify={hasSeveralPages ? 'space-between' : 'center'}>
      {hasSeveralPages && (
        <IconButton
          variant="inverse"
          icon={ChevronLeft}
          label={t('viewer.previous')}
          isDisabled={pageIndex === 0}
          onPress={() => changePage(-1)}
        />
      )}
      <Row>
        <IconButton
          variant="primary"
          icon={ZoomOut}
          label={t('viewer.zoomOut')}
          isDisabled={zoom <= MIN_ZOOM}
          onPress={() => changeZoom(-ZOOM_STEP)}
        />
        <IconButton
          variant="primary"
          icon={ZoomIn}
          label={t('viewer.zoomIn')}
          isDisabled={!uri || zoom >= MAX_ZOOM}
          onPress={() => changeZoom(ZOOM_STEP)}
        />
      </Row>
      {hasSeveralPages && (
        <IconButton
          variant="inverse"
          icon={ChevronRight}
          label={t('viewer.next')}
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => changePage(1)}
        />
      )}
    </Row>
  );

  return (
    <DarkScreen title={title} footer={toolbar} onClose={onClose}>
      {uri ? (
        <PageContent
          key={page.id}
          uri={uri}
          mimeType={page.mimeType}
          label={title}
          zoom={zoom}
          onZoomChange={setZoom}
          onSwipe={handleSwipe}
          errorAction={
            <SharePagesButton
              title={recordTitle}
              pages={[page]}
              label={t('viewer.openElsewhere')}
            />
          }
        />
      ) : (
        <MissingPageMessage page={page} />
      )}
    </DarkScreen>
  );
};
