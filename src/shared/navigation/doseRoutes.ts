import type {LocalTime} from '../time';

type SlotParams = LocalTime & {memberId: string};

export type DoseRoutes = {
  Dose: SlotParams;
  LateDose: SlotParams & {doseKeys: string[]};
  AsNeededDose: {memberId: string; medicineId: string};
};
