export type NotificationRequest = {
  id: string;
  triggerAt: number;
  title: string;
  body: string;
};

export interface ReminderScheduler {
  /** Replaces the pending request that has the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  listPending(): Promise<NotificationRequest[]>;
}
