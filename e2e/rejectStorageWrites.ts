import type {Phone} from './Phone';

export const rejectStorageWrites = (phone: Phone): Promise<void> =>
  phone.page.evaluate(() => {
    window.phoneControls.services.keyValueStorage.setMany = () =>
      Promise.reject(new Error('simulated storage failure'));
  });
