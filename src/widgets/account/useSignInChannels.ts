import {useQuery} from '@tanstack/react-query';
import {fetchSignInMethods} from '../../features/session/signIn';
import type {Schemas} from '../../shared/api/types';
import {selectIsOnline} from '../../shared/store/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';

/** E-mail only, until the server confirms that it has an SMS gateway. */
export const useSignInChannels = (): Schemas['Channel'][] => {
  const dispatch = useAppDispatch();
  const {data} = useQuery({
    queryKey: ['signInMethods'],
    queryFn: () => dispatch(fetchSignInMethods()),
    enabled: useAppSelector(selectIsOnline),
    retry: true,
  });
  return data?.isPhoneEnabled ? ['phone', 'email'] : ['email'];
};
