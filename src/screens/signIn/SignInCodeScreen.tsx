import type {ReactNode} from 'react';
import {signIn} from '../../features/session/signIn';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppDispatch} from '../../shared/store/hooks';
import {CodeForm} from '../../widgets/account/CodeForm';

/** The navigator removes the sign-in routes once there is a session. */
export const SignInCodeScreen = ({
  route,
}: ScreenProps<'SignInCode'>): ReactNode => {
  const dispatch = useAppDispatch();
  return (
    <CodeForm
      contact={route.params}
      onSubmit={verification => dispatch(signIn(verification))}
    />
  );
};
