import {formatDose, formatDoseDirections} from './formatDose';

test.each([
  [0.5, 'tablet', 'half a tablet'],
  [0.25, 'tablet', '0.25 tablet'],
  [1, 'tablet', '1 tablet'],
  [1.5, 'tablet', '1.5 tablets'],
  [0, 'capsule', '0 capsules'],
  [0.5, 'ml', '0.5 mL'],
  [18, 'unit', '18 units'],
] as const)('formatDose writes %p %s as %p', (quantity, unit, expected) => {
  expect(formatDose(quantity, unit)).toBe(expected);
});

test('formatDoseDirections appends the meal relation and the instructions', () => {
  const medicine = {mealRelation: 'after', instructions: 'left eye'} as const;
  expect(formatDoseDirections(1, 'drop', medicine)).toBe(
    '1 drop, after food, left eye',
  );
});
