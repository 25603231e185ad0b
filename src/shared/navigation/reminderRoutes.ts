export type ReminderRoutes = {
  ReminderSetup: undefined;
  ReminderCheck: undefined;
};
