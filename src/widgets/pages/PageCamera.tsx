import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../shared/services/Services';
import {Button, DoubleTapGuard, layoutStyles} from '../../shared/ui';
import {CameraBlockedCard} from './CameraBlockedCard';
import {CaptureControls} from './CaptureControls';
import {CapturedPage} from './CapturedPage';
import {CaptureReviewActions} from './CaptureReviewActions';
import {DarkScreen, DarkScreenMessage} from './DarkScreen';
import {FileRefusalBanner} from './FileRefusalBanner';
import {FrameGuide} from './FrameGuide';
import {usePageCamera} from './usePageCamera';
import type {PageDraft} from './usePageDraft';

type PageCameraProps = {
  title: string;
  draft: PageDraft;
  /** Starts with the review of the draft's last page, if it has one. */
  opensOnLastPage?: boolean;
  onClose: () => void;
  onDone: () => void;
};

/** Adds photographed pages to `draft`, showing each one for review. */
export const PageCamera = ({
  title,
  draft,
  opensOnLastPage,
  onClose,
  onDone,
}: PageCameraProps): ReactNode => {
  const {t} = useTranslation(['pages', 'common']);
  const {CameraView, filePicker} = useServices();
  const camera = usePageCamera();
  const isFocused = useIsFocused();
  const pageCount = draft.pages.length;
  const [acceptedPageCount, setAcceptedPageCount] = useState(
    opensOnLastPage ? 0 : pageCount,
  );

  const {state} = camera.status;
  const pageInReview =
    pageCount > acceptedPageCount ? draft.pages.at(-1) : undefined;
  const isBlocked =
    !pageInReview && (state === 'denied' || state === 'unavailable');
  const pageLabel = t('page', {
    pageNumber: pageInReview ? pageCount : pageCount + 1,
  });

  const attachFile = () => draft.addFiles(() => filePicker.pickDocuments());
  const choosePhotos = () =>
    draft.addFiles(maxCount => filePicker.pickPhotos(maxCount));

  // Finishing during a capture would leave that page out.
  const finishCapture = () => {
    if (!draft.isImporting) {
      onDone();
    }
  };

  const renderControls = () => {
    if (pageInReview) {
      return (
        <CaptureReviewActions
          isFull={draft.isFull}
          onRetake={() => {
            draft.removePage(pageInReview.id);
            setAcceptedPageCount(pageCount - 1);
          }}
          onAddPage={() => setAcceptedPageCount(pageCount)}
          onDone={finishCapture}
        />
      );
    }
    if (isBlocked) {
      return (
        pageCount > 0 && (
          <Button
            variant="inverse"
            label={t('common:actions.done')}
            onPress={finishCapture}
          />
        )
      );
    }
    return (
      <CaptureControls
        camera={camera}
        draft={draft}
        onAttachFile={attachFile}
        onDone={finishCapture}
      />
    );
  };

  // Done appears where the shutter and Add page were, so a double tap would end the scan.
  const controls = renderControls();
  const footer = controls && (
    <DoubleTapGuard key={pageInReview?.id} style={layoutStyles.stack}>
      {controls}
    </DoubleTapGuard>
  );

  // CameraView stays mounted while blocked, so that it notices a permission granted in Settings.
  return (
    <DarkScreen
      title={pageCount > 0 ? pageLabel : title}
      footer={footer}
      onClose={onClose}
    >
      <CameraView
        ref={camera.cameraRef}
        isActive={isFocused}
        isTorchOn={camera.isTorchOn && !pageInReview}
        onStatusChange={camera.setStatus}
      />
      {state === 'ready' && <FrameGuide />}
      {pageInReview && <CapturedPage page={pageInReview} label={pageLabel} />}
      {(isBlocked || draft.refusals.length > 0) && (
        <DarkScreenMessage>
          <FileRefusalBanner
            refusals={draft.refusals}
            onDismiss={draft.dismissRefusals}
          />
          {isBlocked && (
            <CameraBlockedCard
              state={state}
              onAttachFile={attachFile}
              onChoosePhotos={choosePhotos}
            />
          )}
        </DarkScreenMessage>
      )}
    </DarkScreen>
  );
};
