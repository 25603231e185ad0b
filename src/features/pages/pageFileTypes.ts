import type {RecordPage} from '../../shared/api/types';

type PageMimeType = RecordPage['mimeType'];
export type DetectedMimeType = PageMimeType | 'image/heic';

export const FILE_EXTENSIONS: Record<PageMimeType, string> = {
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'application/pdf': '.pdf',
};

export const FILE_HEADER_BYTES = 1024;

const FILE_SIGNATURES: {mimeType: DetectedMimeType; pattern: RegExp}[] = [
  {mimeType: 'image/jpeg', pattern: /^\xFF\xD8\xFF/},
  {mimeType: 'image/png', pattern: /^\x89PNG/},
  // Some web portals emit a byte order mark or blank lines first, which PDF readers accept.
  {mimeType: 'application/pdf', pattern: /^(\xEF\xBB\xBF|\s)*%PDF/},
  {mimeType: 'image/heic', pattern: /^.{4}ftyp(heic|heix|mif1)/s},
];

/** Reads the type from the content, since names and the types that pickers report can be wrong. */
export const detectMimeType = (
  header: Uint8Array,
): DetectedMimeType | undefined => {
  const headerText = String.fromCharCode(...header);
  return FILE_SIGNATURES.find(({pattern}) => pattern.test(headerText))
    ?.mimeType;
};

/** Has no member id, so that the file also serves the copy of a member that unlinking makes. */
export const getPageFileName = ({
  id,
  mimeType,
}: Pick<RecordPage, 'id' | 'mimeType'>): string =>
  `${id}${FILE_EXTENSIONS[mimeType]}`;

export const parsePageId = (fileName: string): string =>
  fileName.replace(/\.\w+$/, '');
