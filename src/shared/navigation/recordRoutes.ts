export type RecordRoutes = {
  RecordDetail: {memberId: string; recordId: string};
  RecordForm: {memberId: string; recordId?: string};
  Scan: {memberId: string};
};
