import type {LocalDate} from '../time';

export type InsightRoutes = {
  Insights: undefined;
  RecordInsights: {memberId: string; recordId: string};
  /** Covers every medicine when `medicineIds` is absent. */
  CountedDoses: {
    memberId: string;
    startDate: LocalDate;
    medicineIds?: string[];
  };
  /** Covers every record when `recordId` is absent. */
  ReadingHistory: {memberId: string; seriesKey: string; recordId?: string};
  DoctorSummary: {memberId: string};
  UnprintableText: {memberId: string; words: string[]};
  ExportData: undefined;
};
