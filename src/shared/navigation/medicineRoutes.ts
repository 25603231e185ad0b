export type MedicineParams = {memberId: string; medicineId: string};

export type MedicineRoutes = {
  MedicineDetail: MedicineParams;
  PauseMedicines: {memberId: string};
  /** Reviews that medicine, or every paused one when `medicineId` is absent. */
  ResumeMedicines: {memberId: string; medicineId?: string};
  ScheduleConflict: MedicineParams;
  Refill: MedicineParams;
  StockCount: MedicineParams;
  StockHistory: MedicineParams;
};
