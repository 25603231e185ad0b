import type {Clock} from '../../src/shared/services/deviceServices';

const OFFSET_KEY = 'clockOffsetMs';

/** Runs at real speed from an adjustable time, which survives a reload. */
export class AdjustableClock implements Clock {
  getTime(): number {
    return Date.now() + Number(sessionStorage.getItem(OFFSET_KEY));
  }

  setTime(time: number): void {
    sessionStorage.setItem(OFFSET_KEY, String(time - Date.now()));
  }
}
