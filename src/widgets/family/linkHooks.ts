import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {describeLinkError} from '../../features/family/describeLinkError';
import {
  fetchLinkRequests,
  type LinkRequests,
} from '../../features/family/linking';
import {LINKING_QUERY_KEY} from '../../features/sync/receiveLiveUpdates';
import {selectCanSync} from '../../features/sync/selectors';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import type {AppThunk} from '../../shared/store/types';

const NO_REQUESTS: LinkRequests = {invitations: [], claims: []};

/** The user's open invitations and claims. Every live update refreshes them. */
export const useLinkRequests = (): LinkRequests => {
  const dispatch = useAppDispatch();
  const {data} = useQuery({
    queryKey: LINKING_QUERY_KEY,
    queryFn: () => dispatch(fetchLinkRequests()),
    enabled: useAppSelector(selectCanSync),
  });
  return data ?? NO_REQUESTS;
};

type LinkMutation<Result, Input> = UseMutationResult<Result, Error, Input> & {
  errorMessage: string | undefined;
};

export const useLinkMutation = <Result, Input>(
  createThunk: (input: Input) => AppThunk<Promise<Result>>,
  onSuccess?: () => void,
): LinkMutation<Result, Input> => {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (input: Input) => dispatch(createThunk(input)),
    onSuccess,
    onSettled: () => {
      queryClient.invalidateQueries({queryKey: LINKING_QUERY_KEY});
    },
  });
  return {
    ...mutation,
    errorMessage: mutation.isError
      ? describeLinkError(mutation.error)
      : undefined,
  };
};
