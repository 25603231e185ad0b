import {chunk} from 'es-toolkit';
import type {Client} from 'openapi-fetch';
import {v4 as createUuid} from 'uuid';
import {listRecordReadings} from '../../src/features/records/labReadings';
import {throwOnError} from '../../src/shared/api/errors';
import type {paths} from '../../src/shared/api/schema';
import type {Mutation, RecordPage} from '../../src/shared/api/types';
import {createMemberData} from '../../test/factories/accounts';
import {createSamplePdf} from '../files/createSamplePdf';
import {createSamplePage} from '../files/samplePages';
import type {DemoMember} from './createDemoHousehold';

const MUTATIONS_PER_PUSH = 100;

/** Creates the member on the server, with a sample PDF for each record. */
export const pushDemoMember = async (
  client: Client<paths>,
  {member, mutations}: DemoMember,
): Promise<void> => {
  const memberId = createUuid();
  const params = {path: {memberId}};

  const pushMutations = async (batch: Mutation[]) =>
    throwOnError(
      await client.PUT('/members/{memberId}/changes', {
        params,
        body: {mutations: batch},
      }),
    );

  const uploadPage = async (recordId: string, file: Blob) => {
    const row: RecordPage = {
      id: createUuid(),
      recordId,
      mimeType: 'application/pdf',
      sizeBytes: file.size,
      order: 0,
      storageKey: null,
    };
    await pushMutations([
      {operation: 'create', entityType: 'recordPages', row},
    ]);
    const form = new FormData();
    form.append('file', file);
    throwOnError(
      await client.POST('/records/{recordId}/pages', {
        params: {path: {recordId}, query: {memberId, pageId: row.id}},
        // The generated type of a file is string, so the serializer supplies the content.
        body: {file: ''},
        bodySerializer: () => form,
      }),
    );
  };

  throwOnError(await client.PUT('/members/{memberId}', {params, body: member}));
  for (const batch of chunk(mutations, MUTATIONS_PER_PUSH)) {
    await pushMutations(batch);
  }
  const data = createMemberData(mutations);
  for (const record of Object.values(data.records)) {
    const bytes = await createSamplePdf([
      createSamplePage(record, listRecordReadings(data, record.id)),
    ]);
    await uploadPage(record.id, new Blob([new Uint8Array(bytes)]));
  }
};
