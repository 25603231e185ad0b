import type {RecordPage} from '../../shared/api/types';
import {formatFileName} from '../../shared/services/formatFileName';
import type {AppThunk} from '../../shared/store/types';
import {selectPageUri} from './pageFilesSlice';
import {FILE_EXTENSIONS} from './pageFileTypes';

/** Shares the pages whose files are on this phone, named by `title` and page number. */
export const sharePages =
  (title: string, pages: RecordPage[]): AppThunk =>
  (_dispatch, getState, {services}) =>
    services.fileSharer.shareFiles(
      pages.flatMap(({id, mimeType}, index) => {
        const uri = selectPageUri(getState(), id);
        const pageNumber = pages.length > 1 ? ` ${index + 1}` : '';
        const name = formatFileName(
          title,
          pageNumber + FILE_EXTENSIONS[mimeType],
        );
        return uri ? [{uri, mimeType, name}] : [];
      }),
    );
