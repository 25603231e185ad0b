import type {AppStore} from '../src/app/store/createStore';
import {signedIn} from '../src/features/account/accountSlice';
import {
  memberCreated,
  mutationsQueued,
} from '../src/features/entities/entitiesSlice';
import {reminderSetupCompleted} from '../src/features/reminders/remindersSlice';
import {firstSyncCompleted} from '../src/features/sync/syncSlice';
import type {Member, Mutation, User} from '../src/shared/api/types';
import {createMember, createUser} from './factories/accounts';

export type MemberSeed = {member?: Partial<Member>; mutations?: Mutation[]};

/** Defaults to the user's own member, `MEMBER_ID`, with no rows. */
export type AccountSeed = {
  user?: Partial<User>;
  members?: MemberSeed[];
  isReminderSetupComplete?: boolean;
};

/** Puts a loaded store in the state of a signed-in phone, without a server. */
export const seedAccount = async (
  store: AppStore,
  {user, members = [{}], isReminderSetupComplete = true}: AccountSeed,
): Promise<void> => {
  await store.extra.services.tokenStorage.writeTokens({
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
  });
  await store.extra.persistence.commit(() => [
    signedIn(createUser(user)),
    ...members.flatMap(({member: overrides, mutations = []}) => {
      const member = createMember(overrides);
      return [
        memberCreated({member, profile: member}),
        mutationsQueued({memberId: member.id, mutations}),
      ];
    }),
    ...(isReminderSetupComplete ? [reminderSetupCompleted()] : []),
    firstSyncCompleted(),
  ]);
};
