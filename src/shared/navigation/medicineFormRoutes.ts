export type MedicineFormRoutes = {
  /** `medicineId` edits that medicine; `recordId` adds medicines from that prescription. */
  MedicineForm: {memberId: string; medicineId?: string; recordId?: string};
};
