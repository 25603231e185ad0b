import {createTestStore, getMemberData} from '../../../test/createTestStore';
import {selectMemberLabel} from './memberLabel';

const getParentLabel = async (name: string) => {
  const {store} = await createTestStore({
    members: [{}, {member: {id: 'parent-id', name, relation: 'parent'}}],
  });
  const {member} = getMemberData(store, 'parent-id');
  return selectMemberLabel(store.getState(), member);
};

test.each([
  ['Mary Ann Smith', 'Mary Ann Smith'],
  ['Lakshmi Venkataraman Subramaniam-Johnson', 'Lakshmi'],
  ['Uncle Bartholomew Featherstonehaugh', 'Uncle Bartholomew'],
])('labels %s as %s', async (name, expected) => {
  expect(await getParentLabel(name)).toBe(expected);
});

test('keeps a long name whose start is another member’s name', async () => {
  expect(await getParentLabel('Margaret Featherstonehaugh')).toBe(
    'Margaret Featherstonehaugh',
  );
});
