export type FamilyRoutes = {
  Family: undefined;
  JoinFamily: undefined;
};
