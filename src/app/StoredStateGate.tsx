import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {FailureScreen} from '../screens/startup/FailureScreen';
import {SplashScreen} from '../screens/startup/SplashScreen';
import {useServices} from '../shared/services/Services';
import type {Persistence} from '../shared/store/types';

type StoredStateGateProps = PropsWithChildren<{persistence: Persistence}>;

/** Renders its children once the stored state is loaded. */
export const StoredStateGate = ({
  persistence,
  children,
}: StoredStateGateProps): ReactNode => {
  const {crashReporter} = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (status === 'loading') {
      persistence.loadState().then(
        () => setStatus('loaded'),
        error => {
          crashReporter.reportError(error);
          setStatus('failed');
        },
      );
    }
  }, [crashReporter, persistence, status]);

  if (status === 'failed') {
    return (
      <FailureScreen
        cause="startupFailed"
        onRetry={() => setStatus('loading')}
      />
    );
  }
  return status === 'loaded' ? children : <SplashScreen />;
};
