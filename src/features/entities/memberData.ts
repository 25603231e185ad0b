import type {
  DoseEvent,
  LabReading,
  MedicalRecord,
  Medicine,
  Member,
  RecordPage,
  ScheduleVersion,
  StockEntry,
} from '../../shared/api/types';
import type {LocalDate} from '../../shared/time';

/**
 * The local copy of one member's server rows, with unsent mutations applied. During a pull a
 * child row can be present before its parent.
 */
export type MemberData = {
  member: Member;
  /** The cursor of the next pull. */
  syncedVersion: number;
  /** The new medicines of an unfinished pull, whose later pages can stop them or answer a dose. */
  stagedMedicines: Medicine[];
  medicines: Record<string, Medicine>;
  scheduleVersions: Record<string, ScheduleVersion>;
  doseEventsByDate: Record<LocalDate, DoseEvent[]>;
  stockEntries: Record<string, StockEntry>;
  records: Record<string, MedicalRecord>;
  recordPages: Record<string, RecordPage>;
  labReadings: Record<string, LabReading>;
};

export const createEmptyMemberData = (member: Member): MemberData => ({
  member,
  syncedVersion: 0,
  stagedMedicines: [],
  medicines: {},
  scheduleVersions: {},
  doseEventsByDate: {},
  stockEntries: {},
  records: {},
  recordPages: {},
  labReadings: {},
});
