import {v4 as createUuid} from 'uuid';
import type {AppStore} from '../../src/app/store/createStore';
import {commitMutations} from '../../src/features/entities/commitMutations';
import {selectMemberDataById} from '../../src/features/entities/selectors';
import {storePageFile} from '../../src/features/pages/pageFiles';
import {listRecordReadings} from '../../src/features/records/labReadings';
import {listRecords} from '../../src/features/records/recordQueries';
import type {RecordPage} from '../../src/shared/api/types';
import {drawSamplePage} from './drawSamplePage';
import {createSamplePage} from './samplePages';

/** Gives every record a drawn photo that shows as backed up. For a phone without a server. */
export const attachSamplePages = async ({
  dispatch,
  getState,
}: AppStore): Promise<void> => {
  for (const data of Object.values(selectMemberDataById(getState()))) {
    for (const record of listRecords(data)) {
      const blob = await drawSamplePage(
        createSamplePage(record, listRecordReadings(data, record.id)),
      );
      const row: RecordPage = {
        id: createUuid(),
        recordId: record.id,
        mimeType: 'image/jpeg',
        sizeBytes: blob.size,
        order: 0,
        storageKey: createUuid(),
      };
      await dispatch(
        commitMutations(data.member.id, () => [
          {operation: 'create', entityType: 'recordPages', row},
        ]),
      );
      await dispatch(storePageFile(row, URL.createObjectURL(blob)));
    }
  }
};
