export type RecordRoutes = {
  RecordDetail: {memberId: string; recordId: string};
  RecordForm: {memberId: string; recordId?: string};
  ReadingForm: {memberId: string; recordId: string; readingId?: string};
  Scan: {memberId: string};
};
