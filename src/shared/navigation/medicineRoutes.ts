type MedicineParams = {memberId: string; medicineId: string};

export type MedicineRoutes = {
  MedicineDetail: MedicineParams;
  Refill: MedicineParams;
};
