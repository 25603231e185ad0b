import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button, EmptyState} from '../../shared/ui';

type CameraBlockedCardProps = {
  state: 'denied' | 'unavailable';
  onAttachFile: () => void;
  onChoosePhotos: () => void;
};

export const CameraBlockedCard = ({
  state,
  onAttachFile,
  onChoosePhotos,
}: CameraBlockedCardProps): ReactNode => {
  const {t} = useTranslation(['pages', 'common']);
  return (
    <EmptyState
      icon={CameraOff}
      color="violet"
      title={t(`camera.${state}Title`)}
      message={t(`camera.${state}Message`)}
    >
      {state === 'denied' && (
        <Button
          label={t('common:actions.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
      <Button
        variant={state === 'denied' ? 'secondary' : 'primary'}
        icon={Paperclip}
        label={t('sources.documents')}
        onPress={onAttachFile}
      />
      <Button
        variant="secondary"
        icon={Images}
        label={t('sources.photos')}
        onPress={onChoosePhotos}
      />
    </EmptyState>
  );
};
