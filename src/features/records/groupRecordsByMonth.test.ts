import {createMemberData} from '../../../test/factories/accounts';
import {createRecordMutations} from '../../../test/factories/records';
import {groupRecordsByMonth} from './groupRecordsByMonth';
import {listRecords} from './recordQueries';

test('lists records newest first under their months', () => {
  const data = createMemberData(
    ['2027-01-05', '2026-01-20', '2027-01-08'].flatMap(recordDate =>
      createRecordMutations({id: recordDate, recordDate}),
    ),
  );

  const items = groupRecordsByMonth(listRecords(data));

  expect(items.map(item => item.key)).toEqual([
    '2027-01',
    '2027-01-08',
    '2027-01-05',
    '2026-01',
    '2026-01-20',
  ]);
});
