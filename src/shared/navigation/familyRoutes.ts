export type FamilyRoutes = {
  Family: undefined;
  JoinFamily: undefined;
  MemberDetail: {memberId: string};
  MemberForm: {memberId?: string};
  MemberInvitation: {memberId: string};
  MemberDeletion: {memberId: string};
};
