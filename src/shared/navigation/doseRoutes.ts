import type {LocalTime} from '../time';

export type DoseRoutes = {
  Dose: LocalTime & {memberId: string};
};
