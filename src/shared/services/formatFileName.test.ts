import {formatFileName} from './formatFileName';

test.each([
  ['Échographie', 'Échographie.pdf'],
  ['BP 120/80: "normal?"', 'BP 120 80 normal.pdf'],
  ['../../pages', 'pages.pdf'],
  ['???', 'Dosefolio.pdf'],
])('formats the title %p as %p', (title, expected) => {
  expect(formatFileName(title, '.pdf')).toBe(expected);
});

test('shortens a long title without splitting a surrogate pair', () => {
  expect(formatFileName(`a${'🩺'.repeat(79)}`, '.pdf')).toBe(
    `a${'🩺'.repeat(55)}.pdf`,
  );
});
