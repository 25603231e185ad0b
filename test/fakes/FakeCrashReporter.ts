import type {CrashReporter} from '../../src/shared/services/deviceServices';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  reportError(error: unknown) {
    this.errors.push(error);
  }
}
