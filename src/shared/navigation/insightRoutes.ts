export type InsightRoutes = {
  Insights: undefined;
  RecordInsights: {memberId: string; recordId: string};
  DoctorSummary: {memberId: string};
};
