import {createMemberData} from '../../../test/factories/accounts';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {findSameNameMedicine} from './findSameNameMedicine';

test.each([
  {strength: '2.5MG', hasSameStrength: true},
  {strength: '25 mg', hasSameStrength: false},
])(
  'compares $strength with 2.5 mg as hasSameStrength=$hasSameStrength',
  ({strength, hasSameStrength}) => {
    const data = createMemberData(
      createMedicineMutations({
        name: 'Ramipril',
        version: {strength: '2.5 mg'},
      }),
    );

    const match = findSameNameMedicine(
      data,
      {name: 'ramipril ', strength},
      Date.parse('2027-02-01T07:00Z'),
    );

    expect(match?.hasSameStrength).toBe(hasSameStrength);
  },
);
