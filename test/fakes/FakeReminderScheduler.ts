import type {
  NotificationRequest,
  ReminderScheduler,
} from '../../src/shared/services/ReminderScheduler';
import type {Clock} from '../../src/shared/services/deviceServices';

export class FakeReminderScheduler implements ReminderScheduler {
  private readonly pendingRequests = new Map<string, NotificationRequest>();

  constructor(readonly clock: Clock) {}

  async schedule(request: NotificationRequest) {
    this.pendingRequests.set(request.id, request);
  }

  async cancel(id: string) {
    this.pendingRequests.delete(id);
  }

  async listPending() {
    return [...this.pendingRequests.values()];
  }
}
