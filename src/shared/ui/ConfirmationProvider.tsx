import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useRequiredContext} from '../useRequiredContext';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

type OpenConfirmation = Confirmation & {
  resolve: (isConfirmed: boolean) => void;
};

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export const useConfirmation = (): RequestConfirmation =>
  useRequiredContext(ConfirmationContext, 'ConfirmationContext');

export const ConfirmationProvider = ({
  children,
}: PropsWithChildren): ReactNode => {
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(
    null,
  );

  const requestConfirmation = useCallback<RequestConfirmation>(
    request => new Promise(resolve => setConfirmation({...request, resolve})),
    [],
  );

  const closeConfirmation = (isConfirmed: boolean) => {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  };

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {confirmation && (
        <Sheet
          isOpen
          title={confirmation.title}
          closeLabel={confirmation.cancelLabel}
          onClose={() => closeConfirmation(false)}
        >
          {confirmation.message ? (
            <Text color="textSecondary">{confirmation.message}</Text>
          ) : null}
          <Button
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            label={confirmation.confirmLabel}
            onPress={() => closeConfirmation(true)}
          />
        </Sheet>
      )}
    </ConfirmationContext>
  );
};
