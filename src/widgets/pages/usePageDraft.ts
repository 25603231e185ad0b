import {useEffect, useState} from 'react';
import {
  importPages,
  MAX_PAGE_COUNT,
  releaseDraftPages,
  type FileRefusal,
} from '../../features/pages/importPages';
import type {DraftPage} from '../../features/records/saveRecord';
import type {PickedFile} from '../../shared/services/fileServices';
import {useAppDispatch} from '../../shared/store/hooks';
import {useSaveAction} from '../../shared/ui';

export type PageDraft = {
  pages: DraftPage[];
  /** The refused files of the latest selection. */
  refusals: FileRefusal[];
  dismissRefusals: () => void;
  isFull: boolean;
  isImporting: boolean;
  /** Ignores a call while another runs. */
  addFiles: (pickFiles: (maxCount: number) => Promise<PickedFile[]>) => void;
  removePage: (pageId: string) => void;
  movePage: (page: DraftPage, targetIndex: number) => void;
};

/** Holds a form's pages. The files of unsaved ones are deleted when the form closes. */
export const usePageDraft = (initialPages: DraftPage[] = []): PageDraft => {
  const dispatch = useAppDispatch();
  const {runSave, isSaving} = useSaveAction();
  const [pages, setPages] = useState(initialPages);
  const [refusals, setRefusals] = useState<FileRefusal[]>([]);
  const [importedPageIds] = useState(() => new Set<string>());

  useEffect(
    () => () => {
      if (importedPageIds.size > 0) {
        dispatch(releaseDraftPages([...importedPageIds]));
      }
    },
    [dispatch, importedPageIds],
  );

  const addFiles: PageDraft['addFiles'] = pickFiles =>
    runSave(async () => {
      const maxCount = MAX_PAGE_COUNT - pages.length;
      const result = await dispatch(
        importPages(await pickFiles(maxCount), maxCount),
      );
      result.pages.forEach(page => importedPageIds.add(page.id));
      setPages(currentPages => [...currentPages, ...result.pages]);
      setRefusals(result.refusals);
    });

  const removePage = (pageId: string) =>
    setPages(currentPages => currentPages.filter(({id}) => id !== pageId));

  const movePage = (page: DraftPage, targetIndex: number) =>
    setPages(currentPages => {
      const nextPages = currentPages.filter(({id}) => id !== page.id);
      nextPages.splice(targetIndex, 0, page);
      return nextPages;
    });

  return {
    pages,
    refusals,
    dismissRefusals: () => setRefusals([]),
    isFull: pages.length >= MAX_PAGE_COUNT,
    isImporting: isSaving,
    addFiles,
    removePage,
    movePage,
  };
};
