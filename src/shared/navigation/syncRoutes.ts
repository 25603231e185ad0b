export type SyncRoutes = {
  RejectedChanges: undefined;
};
