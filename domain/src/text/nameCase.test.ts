import {expect, test} from 'vitest';
import {formatLabelName} from './nameCase';

test.each([
  ['ANA RUIZ', 'Ana Ruiz'],
  ['RUIZ, ANA M.', 'Ana M. Ruiz'],
  ["SEÁN O'NEIL-MCKAY III", "Seán O'Neil-McKay III"],
  ['jan van der berg', 'Jan van der Berg'],
  ['VAN DU', 'Van Du'],
  ['DeShawn van Dyke', 'DeShawn van Dyke'],
  ['王伟', '王伟'],
])('formats %s as %s', (labelName, expectedName) => {
  expect(formatLabelName(labelName)).toBe(expectedName);
});
