import {useMutation} from '@tanstack/react-query';
import {describeSignInError} from '../../features/session/describeSignInError';
import {requestCode} from '../../features/session/signIn';
import type {Contact} from '../../shared/navigation/accountRoutes';
import {useAppDispatch} from '../../shared/store/hooks';

type CodeRequest = {
  sendCode: (contact: Contact) => void;
  isSending: boolean;
  errorMessage: string | undefined;
  clearError: () => void;
};

export const useCodeRequest = (
  onSent: (contact: Contact) => void,
): CodeRequest => {
  const dispatch = useAppDispatch();
  const mutation = useMutation({
    mutationFn: (contact: Contact) => dispatch(requestCode(contact)),
  });
  return {
    sendCode: contact => {
      if (!mutation.isPending) {
        mutation.mutate(contact, {
          onSuccess: sentContact => onSent(sentContact),
        });
      }
    },
    isSending: mutation.isPending,
    errorMessage: mutation.isError
      ? describeSignInError(mutation.error, mutation.variables.channel)
      : undefined,
    clearError: mutation.reset,
  };
};
