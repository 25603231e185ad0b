import {createSyncedStore} from '../../../test/createSyncedStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {saveScan} from '../../../test/pageSetup';
import {unlinkMember} from './linking';

test('refuses to unlink while a page exists only on this phone', async () => {
  const phone = await createSyncedStore();
  jest
    .spyOn(phone.services.pageTransfer, 'uploadFile')
    .mockResolvedValue({status: 413});
  await saveScan(phone);

  await expect(phone.store.dispatch(unlinkMember(MEMBER_ID))).rejects.toThrow(
    /has pages that are not uploaded/,
  );
});
