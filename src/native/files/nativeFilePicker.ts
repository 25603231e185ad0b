import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {v4 as createUuid} from 'uuid';
import type {FilePicker, PickedFile} from '../../shared/services/fileServices';

const MAX_PHOTO_PIXELS = 3000;

const copyDocument = async ({
  uri,
  name,
}: DocumentPickerResponse): Promise<PickedFile> => {
  // Resolves also when the copy fails.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: createUuid()}],
    destination: 'cachesDirectory',
  });
  return {name, temporaryUri: copy.status === 'success' ? copy.localUri : null};
};

export const nativeFilePicker: FilePicker = {
  pickPhotos: async maxCount => {
    const {assets = [], errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      quality: 0.8,
      maxWidth: MAX_PHOTO_PIXELS,
      maxHeight: MAX_PHOTO_PIXELS,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode=${errorCode}`);
    }
    // The picker generates file names, which would mean nothing to the user.
    return assets.map(({uri}) => ({name: null, temporaryUri: uri ?? null}));
  },

  pickDocuments: async () => {
    try {
      const documents = await pick({
        type: [types.pdf, types.images],
        allowMultiSelection: true,
      });
      return await Promise.all(documents.map(copyDocument));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
