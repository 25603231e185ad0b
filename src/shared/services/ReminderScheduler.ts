import type {LocalTime} from '../time';

export const REMINDER_SOUNDS = ['chime', 'bell', 'marimba'] as const;

export type ReminderSound = (typeof REMINDER_SOUNDS)[number];

export type NotificationAction = 'takenAll' | 'snooze';

export type DoseTarget = {
  type: 'dose';
  slotId: LocalTime & {memberId: string};
  /** The doses that the notification lists. "Taken all" answers no other. */
  doseKeys: string[];
};

export type RefillTarget = {
  type: 'refill';
  memberId: string;
  medicineId: string;
};

/** What a notification is about. Reconciliation leaves a `message` unchanged. */
type NotificationTarget =
  DoseTarget | RefillTarget | {type: 'scheduleExpiry'} | {type: 'message'};

export type NotificationRequest = {
  id: string;
  /** Epoch milliseconds. */
  triggerAt: number;
  title: string;
  body: string;
  /** `default` is the phone's own sound, for a notification that is not urgent. */
  sound: ReminderSound | 'default';
  actions: NotificationAction[];
  target: NotificationTarget;
};

/** A tap, a button press or, with no `action` and `opensApp` false, a delivery. */
export type NotificationEvent = {
  target: NotificationTarget;
  action: NotificationAction | null;
  opensApp: boolean;
};

/** The phone settings that can silence or delay a reminder, most serious first. */
export const PERMISSION_NAMES = [
  'notifications',
  'sound',
  'exactAlarms',
  'battery',
  'backgroundRefresh',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** False is a setting that needs changing. A setting that the platform lacks is absent. */
export type ReminderPermissions = Partial<Record<PermissionName, boolean>>;

export interface ReminderScheduler {
  /** How many pending requests a plan may hold on this platform. */
  readonly maxPendingCount: number;
  /** Replaces the pending request that has the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  /** Leaves a displayed notification with the same id in place. */
  cancel(id: string): Promise<void>;
  listPending(): Promise<NotificationRequest[]>;
  display(request: NotificationRequest): Promise<void>;
  /** Replaces the displayed notification that has the same id, without a sound. */
  updateDisplayed(request: NotificationRequest): Promise<void>;
  /** Leaves a pending request with the same id in place. */
  dismiss(id: string): Promise<void>;
  listDisplayed(): Promise<NotificationRequest[]>;
  /** Shows the system's prompt, unless the system no longer allows one. */
  requestPermission(): Promise<void>;
  getPermissions(sound: ReminderSound): Promise<ReminderPermissions>;
  openSettings(name: PermissionName, sound: ReminderSound): Promise<void>;
}
