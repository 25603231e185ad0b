export type ReminderRoutes = {
  ReminderSetup: undefined;
  ReminderCheck: undefined;
  ReminderSound: undefined;
  TimeZoneChoice: {memberId: string};
};
