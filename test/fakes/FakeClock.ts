import type {Clock} from '../../src/shared/services/deviceServices';

export class FakeClock implements Clock {
  constructor(public time: number) {}

  getTime() {
    return this.time;
  }
}
