import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useServices} from '../../shared/services/Services';
import {Card, ListCard, ListRow, Skeleton, Text} from '../../shared/ui';
import {DraftPageRow} from './DraftPageRow';
import {FileRefusalBanner} from './FileRefusalBanner';
import {PageCamera} from './PageCamera';
import type {PageDraft} from './usePageDraft';

type PageEditorProps = {draft: PageDraft};

/** A form's pages and the three ways to add more. */
export const PageEditor = ({draft}: PageEditorProps): ReactNode => {
  const {t} = useTranslation('pages');
  const {filePicker} = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeCamera = () => setIsCameraOpen(false);
  return (
    <>
      {draft.pages.length > 0 && (
        <ListCard>
          {draft.pages.map((page, index) => (
            <DraftPageRow
              key={page.id}
              draft={draft}
              page={page}
              index={index}
            />
          ))}
        </ListCard>
      )}
      <FileRefusalBanner
        refusals={draft.refusals}
        onDismiss={draft.dismissRefusals}
      />
      {draft.isImporting && <Skeleton cardCount={1} />}
      {draft.isFull ? (
        <Card>
          <Text color="textSecondary">{t('editor.full')}</Text>
        </Card>
      ) : (
        <ListCard>
          <ListRow
            icon={Camera}
            iconColor="violet"
            title={t('sources.camera')}
            onPress={() => setIsCameraOpen(true)}
          />
          <ListRow
            icon={Images}
            iconColor="mint"
            title={t('sources.photos')}
            onPress={() =>
              draft.addFiles(maxCount => filePicker.pickPhotos(maxCount))
            }
          />
          <ListRow
            icon={Paperclip}
            iconColor="amber"
            title={t('sources.documents')}
            subtitle={t('sources.documentsHint')}
            onPress={() => draft.addFiles(() => filePicker.pickDocuments())}
          />
        </ListCard>
      )}
      {isCameraOpen && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          aria-label={t('sources.camera')}
          onRequestClose={closeCamera}
        >
          {/* On Android a modal is outside the app's gesture root. */}
          <GestureHandlerRootView>
            <PageCamera
              title={t('sources.camera')}
              draft={draft}
              onClose={closeCamera}
              onDone={closeCamera}
            />
          </GestureHandlerRootView>
        </Modal>
      )}
    </>
  );
};
