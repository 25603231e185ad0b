import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {
  importPages,
  MAX_PAGE_COUNT,
  type FileRefusal,
} from '../../features/pages/importPages';
import {
  draftPageRemoved,
  selectStoredDraftPages,
  type DraftForm,
} from '../../features/pages/pageDraftsSlice';
import type {DraftPage} from '../../features/records/saveRecord';
import type {PickedFile} from '../../shared/services/fileServices';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {useSaveAction} from '../../shared/ui';
import {useDiscardDraftOnLeave} from './useDiscardDraftOnLeave';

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

type PageDraftOptions = Omit<DraftForm, 'draftId'> & {
  /** Adds the pages that an earlier form left unsaved. */
  resumedDraftId: string | undefined;
  savedPages?: DraftPage[];
};

const UNREADABLE_FILE: PickedFile = {name: null, temporaryUri: null};

/** Holds a form's pages. The files of unsaved ones are deleted when the user leaves the form. */
export const usePageDraft = ({
  resumedDraftId,
  savedPages = [],
  ...form
}: PageDraftOptions): PageDraft => {
  const dispatch = useAppDispatch();
  const importAction = useSaveAction();
  const removeAction = useSaveAction();
  const [draftId] = useState(() => resumedDraftId ?? createUuid());
  const storedEntries = useAppSelector(selectStoredDraftPages);
  const [pages, setPages] = useState(() => [
    ...savedPages,
    ...storedEntries
      .filter(entry => entry.draftId === draftId)
      .map(entry => entry.page),
  ]);
  const [refusals, setRefusals] = useState<FileRefusal[]>([]);
  useDiscardDraftOnLeave(draftId);

  const addFiles: PageDraft['addFiles'] = pickFiles =>
    importAction.runSave(async () => {
      const maxCount = MAX_PAGE_COUNT - pages.length;
      // A picker's error is shown as a refusal, since the camera's modal would cover a toast.
      const files = await pickFiles(maxCount).catch(() => [UNREADABLE_FILE]);
      const result = await dispatch(
        importPages({...form, draftId}, files, maxCount),
      );
      setPages(currentPages => [...currentPages, ...result.pages]);
      setRefusals(result.refusals);
    });

  const removePage = (pageId: string) =>
    removeAction.runSave(async () => {
      setPages(currentPages => currentPages.filter(({id}) => id !== pageId));
      await dispatch(commitAction(draftPageRemoved(pageId)));
    });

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
    isImporting: importAction.isSaving,
    addFiles,
    removePage,
    movePage,
  };
};
