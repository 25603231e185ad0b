import {sortBy} from 'es-toolkit';
import type {Clock} from '../../src/shared/services/deviceServices';
import type {
  NotificationAction,
  NotificationEvent,
  NotificationRequest,
  PermissionName,
  ReminderPermissions,
  ReminderScheduler,
} from '../../src/shared/services/ReminderScheduler';

const IOS_PENDING_LIMIT = 64;

/** Has the request limit of iOS and the permissions of Android. */
export class FakeReminderScheduler implements ReminderScheduler {
  maxPendingCount = 60;
  permissions: ReminderPermissions = {
    notifications: true,
    sound: true,
    exactAlarms: true,
    battery: true,
  };
  /** The user's answer to the system's permission prompt. */
  isPromptAccepted = true;
  readonly openedSettings: PermissionName[] = [];
  /** Every notification that has sounded, in order. */
  readonly deliveredRequests: NotificationRequest[] = [];
  private readonly pendingRequests = new Map<string, NotificationRequest>();
  private readonly displayedRequests = new Map<string, NotificationRequest>();

  constructor(readonly clock: Clock) {}

  async schedule(request: NotificationRequest) {
    this.pendingRequests.delete(request.id);
    if (this.pendingRequests.size < IOS_PENDING_LIMIT) {
      this.pendingRequests.set(request.id, request);
    }
  }

  async cancel(id: string) {
    this.pendingRequests.delete(id);
  }

  async listPending() {
    return sortBy([...this.pendingRequests.values()], ['triggerAt']);
  }

  async display(request: NotificationRequest) {
    if (this.permissions.notifications) {
      this.displayedRequests.set(request.id, request);
      this.deliveredRequests.push(request);
    }
  }

  async updateDisplayed(request: NotificationRequest) {
    this.displayedRequests.set(request.id, request);
  }

  async dismiss(id: string) {
    this.displayedRequests.delete(id);
  }

  async listDisplayed() {
    return [...this.displayedRequests.values()];
  }

  async requestPermission() {
    this.permissions.notifications ||= this.isPromptAccepted;
  }

  async getPermissions() {
    return {...this.permissions};
  }

  async openSettings(name: PermissionName) {
    this.openedSettings.push(name);
  }

  /** Fires the requests that are due on the clock, and returns those that sounded. */
  async deliverDueRequests() {
    const previousCount = this.deliveredRequests.length;
    for (const request of await this.listPending()) {
      if (request.triggerAt <= this.clock.getTime()) {
        await this.cancel(request.id);
        await this.display(request);
      }
    }
    return this.deliveredRequests.slice(previousCount);
  }

  /** Taps a displayed notification or its button. Returns the event for the app to handle. */
  pressNotification(
    id: string,
    action: NotificationAction | null = null,
  ): NotificationEvent {
    const request = this.displayedRequests.get(id);
    if (!request || (action && !request.actions.includes(action))) {
      throw new Error(`id=${id} with action=${action} is not displayed`);
    }
    this.displayedRequests.delete(id);
    return {target: request.target, action, opensApp: action === null};
  }
}
