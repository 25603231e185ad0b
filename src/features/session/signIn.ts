import {getResponseData} from '../../shared/api/errors';
import type {Schemas} from '../../shared/api/types';
import type {Contact} from '../../shared/navigation/accountRoutes';
import type {AppThunk} from '../../shared/store/types';
import {selectUserId, signedIn, userUpdated} from '../account/accountSlice';

/** Signing in would send one user's queued mutations as another's. */
export class DifferentAccountError extends Error {
  constructor() {
    super('the verified contact belongs to a user other than the stored one');
    this.name = 'DifferentAccountError';
  }
}

export const fetchSignInMethods =
  (): AppThunk<Promise<Schemas['SignInMethods']>> =>
  async (_dispatch, _getState, {api}) =>
    getResponseData(await api.publicClient.GET('/auth/methods'));

/** Resolves to the contact as the server normalised it. */
export const requestCode =
  (contact: Contact): AppThunk<Promise<Contact>> =>
  async (_dispatch, _getState, {api, services}) => {
    const body = {
      ...contact,
      regionCode: services.deviceLocale.getRegionCode(),
    };
    const {destination} = getResponseData(
      await api.publicClient.POST('/auth/code/request', {body}),
    );
    return {...contact, destination};
  };

export const signIn =
  (verification: Schemas['CodeVerification']): AppThunk =>
  async (_dispatch, getState, {api, persistence, services}) => {
    const {tokens, user} = getResponseData(
      await api.publicClient.POST('/auth/code/verify', {body: verification}),
    );
    const storedUserId = selectUserId(getState());
    if (storedUserId && storedUserId !== user.id) {
      throw new DifferentAccountError();
    }
    await services.tokenStorage.writeTokens(tokens);
    // The disclaimer precedes the first sign-in on every phone.
    await persistence.commit(() =>
      user.disclaimerAcceptedAt === null
        ? [
            signedIn(user),
            userUpdated({disclaimerAcceptedAt: services.clock.getTime()}),
          ]
        : [signedIn(user)],
    );
  };
