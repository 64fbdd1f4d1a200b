import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {describe, expect, test} from 'vitest';
import {parseRoster} from './parseRoster';

const ANA = {name: 'Ana Ruiz', email: 'ana@example.com', unit: '4B'};

function parseLines(...lines) {
  return parseRoster(Buffer.from(lines.join('\n')));
}

describe('file formats', () => {
  test.each([',', ';', '\t', '|'])('reads a file separated by %j under title rows', delimiter => {
    const rows = [['Residents, all buildings'], [], ['Name', 'Email', 'Unit'], ['Ana Ruiz', 'ana@example.com', '4B']];

    expect(parseLines(...rows.map(row => row.join(delimiter))).recipients).toMatchObject([{...ANA, rowNumber: 4}]);
  });

  test.each([
    ['utf8', false],
    ['utf8', true],
    ['windows-1252', false],
    ['utf16le', true],
    ['utf16be', true],
  ])('decodes %s (byte order mark: %s)', (encoding, addBOM) => {
    const bytes = iconv.encode('Name,Email\r\nJosé Núñez,jose@example.com\r\n', encoding, {addBOM});

    expect(parseRoster(bytes).recipients).toMatchObject([{name: 'José Núñez'}]);
  });

  test('reads mixed line ends', () => {
    const roster = parseRoster(Buffer.from('Name,Email\r\nAna Ruiz,ana@example.com\rLeo Park,leo@example.com\n'));

    expect(roster.recipients).toMatchObject([{rowNumber: 2}, {rowNumber: 3}]);
  });

  test('counts a cell with a line break as one row', () => {
    const roster = parseLines('Name,Email', '"Ana', 'Ruiz",ana@example.com', 'Leo Park,');

    expect(roster.skippedRows).toMatchObject([{rowNumber: 3}]);
  });
});

describe('columns', () => {
  test.each([
    ['Apt #,E-mail Address,Resident Name', '4B,ana@example.com,Ana Ruiz'],
    ['Unit,Tenant,Emails', '4B,"Ruiz , Ana","ana@example.com, work@example.com"'],
    ['First Name [Required],Last Name,Manager Email,Email,Room', 'Ana,Ruiz,leo@example.com,ana@example.com,4B'],
    ['userPrincipalName,displayName,mail,Office', 'aruiz@tenant.example,Ana Ruiz,ana@example.com,4B'],
    ['Name,Surname,Email,Flat', 'Ana,Ruiz,ana@example.com,4B'],
    ['Name,Last Name,Email,Flat', 'Ana Ruiz,Ruiz,ana@example.com,4B'],
    ['Name;Vorname;E-Mail-Adresse;Wohnung', 'Ruiz;Ana;ana@example.com;4B'],
    ['Name,Login,Parent Email,Mailbox', 'Ana Ruiz,ana@example.com,leo@example.com,4B'],
    ['Name,Email,Work Email,Unit', 'Ana Ruiz,,ana@example.com,4B'],
  ])('detects %s', (header, row) => {
    expect(parseLines(header, row).recipients).toMatchObject([ANA]);
  });

  test('returns the columns and no recipients when the e-mail column is missing', () => {
    expect(parseLines('Name,Unit', 'Ana Ruiz,4B')).toMatchObject({
      columns: [
        {header: 'Name', example: 'Ana Ruiz'},
        {header: 'Unit', example: '4B'},
      ],
      recipients: [],
      skippedRows: [],
    });
  });

  test('reads a file without a header row by a chosen mapping', () => {
    const roster = parseRoster(Buffer.from('4B,Ana Ruiz,ana@example.com'), {unit: 0, name: 1, email: 2});

    expect(roster.recipients).toMatchObject([{...ANA, rowNumber: 1}]);
  });
});

describe('cells', () => {
  test.each([' ANA@Example.com ', 'Ana <ana@example.com>', 'mailto:ana@example.com', 'ana@example.com ::: a@b.org'])(
    'reads the address in "%s"',
    cell => {
      expect(parseLines('Name,Email', `Ana Ruiz,${cell}`).recipients).toMatchObject([{email: 'ana@example.com'}]);
    },
  );

  test.each([
    ['Ruiz, Ana, Jr.', 'Ana Ruiz Jr.'],
    ['Ana Ruiz, PhD', 'Ana Ruiz PhD'],
    ['Conor O’Keefe', "Conor O'Keefe"],
    ['Lumen Labs, Inc.', 'Lumen Labs, Inc.'],
    ['Zoe\u0308\u00a0 Park', 'Zoë Park'],
  ])('reads the name "%s" as "%s"', (cell, name) => {
    expect(parseLines('Name,Email', `"${cell}",ana@example.com`).recipients).toMatchObject([{name}]);
  });

  test.each([
    ['012', '012'],
    ['="012"', '012'],
    ['N/A', null],
  ])('reads the unit %s as %s', (cell, unit) => {
    expect(parseLines('Name,Email,Unit', `Ana Ruiz,ana@example.com,${cell}`).recipients).toMatchObject([{unit}]);
  });
});

describe('rows', () => {
  test.each([
    [',ana@example.com,4B', 'No name'],
    ['VACANT,,4B', 'No e-mail address'],
    ['Ana Ruiz,ana ruiz@example.com,4B', '“ana ruiz@example.com” is not an e-mail address'],
    [`Ana Ruiz,ana@example.com,${'4'.repeat(41)}`, 'The unit is longer than 40 characters'],
    ['Ana Ruiz,ana@example.com,North,4B', 'More values than there are columns'],
  ])('skips %s', (row, reason) => {
    expect(parseLines('Name,Email,Unit', row).skippedRows).toMatchObject([{rowNumber: 2, reason}]);
  });

  test('keeps the later of two rows with one e-mail address', () => {
    const roster = parseLines('Name,Email,Unit', 'ANA RUIZ,ana@example.com,3A', 'Ana Ruiz,ANA@example.com,4B');

    expect(roster).toMatchObject({recipients: [ANA], nameConflicts: []});
  });

  test('points out two names on one e-mail address', () => {
    const roster = parseLines('Name,Email', 'Leo Ruiz,ana@example.com', 'Ana Ruiz,ana@example.com');

    expect(roster.nameConflicts).toMatchObject([{replacedRow: {rowNumber: 2}, importedRow: {rowNumber: 3}}]);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', () => '', /no people/],
    ['a header alone', () => 'Name,Email', /no people/],
    ['a PDF', () => '%PDF-1.7', /Export your list as CSV/],
    ['a workbook', () => 'PK\x03\x04', /save it as CSV/],
    ['an unclosed quote', () => 'Name,Email\n"Ana,ana@example.com\nLeo,leo@example.com', /Row 2 has a quotation/],
    ['a file over 10 MB', () => 'x'.repeat(10 * 1024 * 1024 + 1), /larger than 10 MB/],
    ['50,001 rows', () => `Name,Email\n${'a,b\n'.repeat(50_001)}`, /more than 50,000 rows/],
  ])('refuses %s', (_description, createText, message) => {
    expect(() => parseRoster(Buffer.from(createText()))).toThrow(message);
  });
});

test('reads back any roster that a CSV writer wrote, in any column order', () => {
  const wordArbitrary = fc.stringMatching(/^[A-Z][a-zé"';|]{1,8}x$/);
  const property = fc.property(
    fc.array(fc.record({name: wordArbitrary, unit: wordArbitrary}), {minLength: 1}),
    fc.shuffledSubarray(['name', 'email', 'unit'], {minLength: 3}),
    fc.constantFrom(',', ';', '\t'),
    (people, columns, delimiter) => {
      const rows = people.map((person, index) => ({...person, email: `person${index}@example.com`}));

      const roster = parseRoster(Buffer.from(Papa.unparse(rows, {columns, delimiter})));

      expect(roster.recipients).toMatchObject(rows);
    },
  );

  fc.assert(property, {seed: 1});
});

test('any bytes give a roster or an invalid_roster error', () => {
  const property = fc.property(fc.uint8Array({maxLength: 200, size: 'max'}), bytes => {
    try {
      expect(parseRoster(Buffer.from(bytes)).recipients).toEqual([]);
    } catch (error) {
      expect(error).toMatchObject({code: 'invalid_roster'});
    }
  });

  fc.assert(property, {seed: 1});
});

test('skips a row whose e-mail cell holds a million characters', () => {
  const bytes = Buffer.from(`Name,Email\nAna Ruiz,ana@${'x.'.repeat(500_000)}\nLeo Park,leo@example.com`);

  expect(parseRoster(bytes)).toMatchObject({recipients: [{name: 'Leo Park'}], skippedRows: [{rowNumber: 2}]});
});
