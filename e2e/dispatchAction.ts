import type {UnknownAction} from '@reduxjs/toolkit';
import type {Phone} from './Phone';

export const dispatchAction = async (
  phone: Phone,
  action: UnknownAction,
): Promise<void> => {
  await phone.page.evaluate(
    value => window.phoneControls.store.dispatch(value),
    action,
  );
};
