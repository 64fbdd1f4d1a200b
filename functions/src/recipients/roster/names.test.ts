import {expect, test} from 'vitest';
import {joinNames, splitNames} from './names';

const CONTEXTS = [true, false].map(isSurnameFirstColumn => ({isSurnameFirstColumn, email: 'ana@example.com'}));

test.each([
  ['Ana Ruiz, Leo Park', ['Ana Ruiz', 'Leo Park']],
  ['Ana Ruiz, Marco Ruiz, Nina Ruiz', ['Ana Ruiz', 'Marco Ruiz', 'Nina Ruiz']],
  ['Ana Ruiz; Leo Park', ['Ana Ruiz', 'Leo Park']],
  ['Ana Ruiz / Leo Park', ['Ana Ruiz', 'Leo Park']],
  ['Ana Ruiz, Leo Park and Ivy Chen', ['Ana Ruiz', 'Leo Park', 'Ivy Chen']],
  ['Ana Ruiz, Leo Park, and Ivy Chen', ['Ana Ruiz', 'Leo Park', 'Ivy Chen']],
  ['John & Mary Smith', ['John Smith', 'Mary Smith']],
  ['John and Mary A. van Dyke', ['John van Dyke', 'Mary A. van Dyke']],
  ['John & Mary Ann Smith', ['John Smith', 'Mary Ann Smith']],
  ['John, Mary & Tim Smith', ['John Smith', 'Mary Smith', 'Tim Smith']],
  ['Smith, John & Mary', ['John Smith', 'Mary Smith']],
  ['Smith, John A. & Mary B.', ['John A. Smith', 'Mary B. Smith']],
  ['Ruiz, Ana & Park, Leo', ['Ana Ruiz', 'Leo Park']],
  ['Ruiz, Ana; Park, Leo', ['Ana Ruiz', 'Leo Park']],
  ['Ruiz, Ana, Park, Leo', ['Ana Ruiz', 'Leo Park']],
  ['García López, María José', ['María José García López']],
  ['van der Berg, Anna Maria', ['Anna Maria van der Berg']],
  ['Smith Jr., John Paul', ['John Paul Smith Jr.']],
  ['Bonham Carter, Helena R.', ['Helena R. Bonham Carter']],
  ['Mr. and Mrs. John Smith', ['Mr. and Mrs. John Smith']],
  ['Ana Ruiz c/o Leo Park', ['Ana Ruiz c/o Leo Park']],
  ['Fern & Field Studio', ['Fern & Field Studio']],
  ['Johnson & Johnson', ['Johnson & Johnson']],
  ['Baker and Lane LLP', ['Baker and Lane LLP']],
  ['AT&T', ['AT&T']],
])('reads "%s" as %j in a column of either order', (cell, names) => {
  expect(CONTEXTS.map(context => splitNames(cell, context))).toEqual([names, names]);
});

test('follows the rest of the column when the words do not tell a list from a long name', () => {
  expect(CONTEXTS.map(context => splitNames('Okafor Eze, Chidi Nnamdi', context))).toEqual([
    ['Chidi Nnamdi Okafor Eze'],
    ['Okafor Eze', 'Chidi Nnamdi'],
  ]);
});

test.each([
  ['John & Mary', 'Smith', ['John Smith', 'Mary Smith']],
  ['Ana / Leo', 'Ruiz / Park', ['Ana Ruiz', 'Leo Park']],
])('joins the first name "%s" and the last name "%s"', (givenName, surname, names) => {
  expect(joinNames(givenName, surname)).toEqual(names);
});
