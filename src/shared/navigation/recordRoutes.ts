/** `draftId` reopens a form with the pages that it left unsaved. */
export type RecordRoutes = {
  RecordDetail: {memberId: string; recordId: string};
  RecordForm: {memberId: string; recordId?: string; draftId?: string};
  ReadingForm: {memberId: string; recordId: string; readingId?: string};
  Scan: {memberId: string; draftId?: string};
};
