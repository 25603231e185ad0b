import {read} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import {Images, type Image} from 'react-native-nitro-image';
import {
  EXIF_HEADER_BYTES,
  parseExif,
  UPRIGHT_ORIENTATION,
} from '../../features/pages/parseExif';
import {convertToFileUri, convertToPath, deletePath} from './filePaths';

const JPEG_QUALITY_PERCENT = 80;
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];
/** Clockwise, and applied after mirroring. */
const DEGREES_BY_ORIENTATION: Record<number, number> = {
  3: 180,
  4: 180,
  5: 270,
  6: 90,
  7: 90,
  8: 270,
};

/** Android's JPEG decoder ignores the EXIF orientation. iOS applies it when drawing. */
const readUnappliedOrientation = async (path: string): Promise<number> => {
  if (Platform.OS === 'ios') {
    return UPRIGHT_ORIENTATION;
  }
  const header = await read(path, EXIF_HEADER_BYTES, 0, 'base64');
  return parseExif(toByteArray(header)).orientation;
};

/** Frees `image` without waiting for garbage collection, since a decoded photo takes about 48 MB. */
const disposeAfter = <Result>(
  image: Image,
  operation: Promise<Result>,
): Promise<Result> => operation.finally(() => image.dispose());

const loadUprightImage = async (path: string): Promise<Image> => {
  const orientation = await readUnappliedOrientation(path);
  const source = await Images.loadFromFileAsync(path);
  const image = MIRRORED_ORIENTATIONS.includes(orientation)
    ? await disposeAfter(source, source.mirrorHorizontallyAsync())
    : source;
  // A rotation by 0 degrees also draws the image.
  return disposeAfter(
    image,
    image.rotateAsync(DEGREES_BY_ORIENTATION[orientation] ?? 0),
  );
};

export const convertToJpeg = async (temporaryUri: string): Promise<string> => {
  const sourcePath = convertToPath(temporaryUri);
  try {
    const image = await loadUprightImage(sourcePath);
    return convertToFileUri(
      await disposeAfter(
        image,
        image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT),
      ),
    );
  } finally {
    await deletePath(sourcePath);
  }
};
