import {expect, test} from 'vitest';
import {getFirstName} from './firstName';

test.each([
  ['Ana María Ruiz', 'Ana'],
  ['Sukarno', 'Sukarno'],
  ['Dr. Priya Shah', 'Priya'],
  ['Prof Dr Hans Weber', 'Hans'],
  ['Dr. Shah', 'Dr. Shah'],
  ['DR SHAH', 'Dr Shah'],
  ['J. Smith', 'J. Smith'],
  ['F. Scott Fitzgerald', 'Scott'],
  ['PRIYA SHAH', 'Priya'],
  ['MARY-JANE O’NEIL', 'Mary-Jane'],
  ['élodie martin', 'Élodie'],
  ['DeShawn Cole', 'DeShawn'],
  ['JJ Watt', 'JJ'],
  ['SHAH, PRIYA', 'Priya'],
  ['Leo Park, Jr.', 'Leo'],
  ['The Daily Grind', 'The Daily Grind'],
  ['Garcia Family', 'Garcia Family'],
  ['Mr & Mrs Okafor', 'Mr & Mrs Okafor'],
  ['𠮷田 太郎', '𠮷田'],
])('greets %s as %s', (name, expectedName) => {
  expect(getFirstName(name)).toBe(expectedName);
});
