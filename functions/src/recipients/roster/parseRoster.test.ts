import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {describe, expect, test} from 'vitest';
import {parseRoster} from './parseRoster';
import {previewRoster} from './previewRoster';

const ANA = {name: 'Ana Ruiz', email: 'ana@example.com', unit: '4B'};

function previewLines(...lines) {
  return previewRoster(Buffer.from(lines.join('\n')));
}

function parseLines(...lines) {
  return parseRoster(Buffer.from(lines.join('\n')));
}

describe('file formats', () => {
  test.each([',', ';', '\t', '|'])('reads a file separated by %j under title rows', async delimiter => {
    const rows = [['Residents, all buildings'], [], ['Name', 'Email', 'Unit'], ['Ana Ruiz', 'ana@example.com', '4B']];

    expect((await parseLines(...rows.map(row => row.join(delimiter)))).rows).toMatchObject([{...ANA, rowNumber: 4}]);
  });

  test.each([
    ['utf8', false],
    ['utf8', true],
    ['windows-1252', false],
    ['utf16le', true],
    ['utf16be', true],
  ])('decodes %s (byte order mark: %s)', async (encoding, addBOM) => {
    const bytes = iconv.encode('Name,Email\r\nJosé Núñez,jose@example.com\r\n', encoding, {addBOM});

    expect((await parseRoster(bytes)).rows).toMatchObject([{name: 'José Núñez'}]);
  });

  test.each([
    ['José Núñez', 'utf8', false],
    ['Ana Ruiz', 'windows-1252', false],
    ['José Núñez', 'windows-1252', true],
    ['José Núñez', 'macintosh', true],
  ])('reports for %s in %s that the encoding is guessed: %s', async (name, encoding, isEncodingGuessed) => {
    const bytes = iconv.encode(`Name,Email\r\n${name},jose@example.com\r\n`, encoding);

    expect(await parseRoster(bytes)).toMatchObject({isEncodingGuessed});
  });

  test('reads mixed line ends', async () => {
    const roster = await parseRoster(Buffer.from('Name,Email\r\nAna Ruiz,ana@example.com\rLeo Park,leo@example.com\n'));

    expect(roster.rows).toMatchObject([{rowNumber: 2}, {rowNumber: 3}]);
  });

  test('counts a cell with a line break as one row', async () => {
    const roster = await previewLines('Name,Email', '"Ana', 'Ruiz",ana@example.com', 'Leo Park,');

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
  ])('detects %s', async (header, row) => {
    expect((await previewLines(header, row)).recipients).toMatchObject([ANA]);
  });

  test.each([
    ['Student #,Name,Chosen Name,Email,Dorm,Cell Phone', '007,Ana Ruiz,Annie,ana@example.com,Baker,(555) 010-0101'],
    [
      'Employee ID,Worker,Nickname,Email - Work,Building,Phone',
      '007,Ana Ruiz,Annie,ana@example.com,Baker,"M: (555) 010-0101, H: 555-0102"',
    ],
    [
      'Resident ID,Resident,Goes By,Email,Bldg,Home Phone,Mobile',
      '007,Ana Ruiz,Annie,ana@example.com,Baker,555-0102,(555) 010-0101',
    ],
  ])('detects the optional fields of %s', async (header, row) => {
    expect((await previewLines(header, row)).recipients).toMatchObject([
      {externalId: '007', preferredName: 'Annie', building: 'Baker', phone: '(555) 010-0101'},
    ]);
  });

  test('does not take a row counter for an id, or a sole property for a building', async () => {
    const roster = await parseLines(
      'ID,Property,Name,Email',
      '1,Harlow,Ana Ruiz,ana@example.com',
      '2,Harlow,Leo Park,leo@example.com',
    );

    expect(roster.mapping).toEqual({name: 2, email: 3});
  });

  test('returns the columns and no recipients when the e-mail column is missing', async () => {
    expect(await parseLines('Name,Unit', 'Ana Ruiz,4B')).toMatchObject({
      columns: [
        {header: 'Name', example: 'Ana Ruiz'},
        {header: 'Unit', example: '4B'},
      ],
      rows: [],
      skippedRows: [],
    });
  });

  test('reads a file without a header row by a chosen mapping', async () => {
    const roster = await parseRoster(Buffer.from('4B,Ana Ruiz,ana@example.com'), {
      mapping: {unit: 0, name: 1, email: 2},
    });

    expect(roster.rows).toMatchObject([{...ANA, rowNumber: 1}]);
  });
});

describe('cells', () => {
  test.each([' ANA@Example.com ', 'Ana <ana@example.com>', 'mailto:ana@example.com', 'ana@example.com ::: a@b.org'])(
    'reads the address in "%s"',
    async cell => {
      expect((await previewLines('Name,Email', `Ana Ruiz,${cell}`)).recipients).toMatchObject([
        {email: 'ana@example.com'},
      ]);
    },
  );

  test.each([
    ['Ruiz, Ana, Jr.', 'Ana Ruiz Jr.'],
    ['Ana Ruiz, PhD', 'Ana Ruiz PhD'],
    ['Conor O’Keefe', "Conor O'Keefe"],
    ['Lumen Labs, Inc.', 'Lumen Labs, Inc.'],
    ['Zoe\u0308\u00a0 Park', 'Zoë Park'],
  ])('reads the name "%s" as "%s"', async (cell, name) => {
    expect((await previewLines('Name,Email', `"${cell}",ana@example.com`)).recipients).toMatchObject([{name}]);
  });

  test.each(['r&d@example.com', 'uwe@müller.example', "o'keefe+mail@example.com"])(
    'accepts the address %s',
    async email => {
      expect((await previewLines('Name,Email', `Ana Ruiz,${email}`)).recipients).toMatchObject([{email}]);
    },
  );

  test.each([
    ['012', '012'],
    ['="012"', '012'],
    ['N/A', null],
  ])('reads the unit %s as %s', async (cell, unit) => {
    expect((await previewLines('Name,Email,Unit', `Ana Ruiz,ana@example.com,${cell}`)).recipients).toMatchObject([
      {unit},
    ]);
  });
});

describe('rows', () => {
  test.each([
    [',ana@example.com,4B', 'No name'],
    ['VACANT,,4B', 'Not a person'],
    ['Ana Ruiz,,4B', 'No e-mail address'],
    ['Ana Ruiz,noemail@example.com,4B', 'No e-mail address'],
    ['Ana Ruiz,ana@example.com,12-Mar', expect.stringMatching(/has become the date/)],
    ['Ana Ruiz,ana ruiz@example.com,4B', '“ana ruiz@example.com” is not an e-mail address'],
    [`Ana Ruiz,ana@example.com,${'4'.repeat(41)}`, 'The unit is longer than 40 characters'],
    ['Ana Ruiz,ana@example.com,North,4B', 'More values than there are columns'],
  ])('skips %s', async (row, reason) => {
    expect((await previewLines('Name,Email,Unit', row)).skippedRows).toMatchObject([{rowNumber: 2, reason}]);
  });

  test('keeps the later of two rows with one e-mail address', async () => {
    const roster = await previewLines('Name,Email,Unit', 'ANA RUIZ,ana@example.com,3A', 'Ana Ruiz,ANA@example.com,4B');

    expect(roster).toMatchObject({recipients: [{...ANA, householdNames: []}]});
  });

  test('keeps the later of two rows with one id', async () => {
    const roster = await previewLines(
      'Name,Email,Student ID',
      'Ana Torres,old@example.com,7',
      'Ana Ruiz,ana@example.com,7',
    );

    expect(roster.recipients).toMatchObject([{name: 'Ana Ruiz', email: 'ana@example.com'}]);
  });

  test('ignores an id that housemates share', async () => {
    const roster = await previewLines(
      'Name,Email,Tenant Code',
      'Ana Ruiz,ana@example.com,t7',
      'Leo Park,leo@example.com,t7',
    );

    expect(roster.recipients).toMatchObject([{externalId: null}, {externalId: null}]);
  });

  test('makes one household of two names on one e-mail address', async () => {
    const roster = await previewLines('Name,Email', 'Leo Ruiz,ana@example.com', 'Ana Ruiz,ana@example.com');

    expect(roster.recipients).toMatchObject([{name: 'Leo Ruiz', householdNames: ['Ana Ruiz']}]);
  });

  test('ignores a header that a paged report repeats', async () => {
    const roster = await previewLines(
      'Name,Email',
      'Ana Ruiz,ana@example.com',
      'Name,Email',
      'Leo Park,leo@example.com',
    );

    expect(roster.skippedRows).toEqual([]);
  });
});

describe('statuses', () => {
  test.each([
    ['Status', 'Past'],
    ['Lease Status', 'Former Resident'],
    ['Resident Status', 'Moved-Out'],
    ['Employment Status', 'Terminated - Voluntary'],
    ['Booking Status', 'Checked Out'],
    ['Status', 'INACTIVE'],
    ['accountEnabled', 'False'],
    ['Active?', 'N'],
    ['Suspended', 'TRUE'],
  ])('skips %s: %s', async (header, status) => {
    expect((await parseLines(`Name,Email,${header}`, `Ana Ruiz,ana@example.com,${status}`)).skippedRows).toMatchObject([
      {kind: 'departed'},
    ]);
  });

  test.each([
    ['Status', 'Past Due'],
    ['Status', 'Notice'],
    ['Status', 'Future'],
    ['Status', 'On Leave'],
    ['Status', 'Pending move-out'],
    ['Status', 'Eviction'],
    ['Suspended', 'No'],
    ['Marital Status', 'Separated'],
  ])('imports %s: %s', async (header, status) => {
    expect((await parseLines(`Name,Email,${header}`, `Ana Ruiz,ana@example.com,${status}`)).rows).toHaveLength(1);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', () => '', /no people/],
    ['a header alone', () => 'Name,Email', /no people/],
    ['a PDF', () => '%PDF-1.7', /Export your list as CSV/],
    ['a damaged workbook', () => 'PK\x03\x04', /damaged/],
    ['an unclosed quote', () => 'Name,Email\n"Ana,ana@example.com\nLeo,leo@example.com', /Row 2 has a quotation/],
    ['a file over 10 MB', () => 'x'.repeat(10 * 1024 * 1024 + 1), /larger than 10 MB/],
    ['50,001 rows', () => `Name,Email\n${'a,b\n'.repeat(50_001)}`, /more than 50,000 rows/],
  ])('refuses %s', async (_description, createText, message) => {
    await expect(parseRoster(Buffer.from(createText()))).rejects.toThrow(message);
  });
});

test('reads back any roster that a CSV writer wrote, in any column order', async () => {
  const wordArbitrary = fc.stringMatching(/^[A-Z][a-zé"']{1,8}x$/);
  const property = fc.asyncProperty(
    fc.array(fc.record({name: wordArbitrary, unit: fc.stringMatching(/^[A-Z][a-zé"',;|]{1,8}x$/)}), {minLength: 1}),
    fc.shuffledSubarray(['name', 'email', 'unit'], {minLength: 3}),
    fc.constantFrom(',', ';', '\t'),
    async (people, columns, delimiter) => {
      const rows = people.map((person, index) => ({...person, email: `person${index}@example.com`}));

      const roster = await parseRoster(Buffer.from(Papa.unparse(rows, {columns, delimiter})));

      expect(roster.rows).toMatchObject(rows);
    },
  );

  await fc.assert(property, {seed: 1});
});

test('any bytes give a roster or an invalid_roster error', async () => {
  const property = fc.asyncProperty(fc.uint8Array({maxLength: 200, size: 'max'}), async bytes => {
    try {
      expect((await parseRoster(Buffer.from(bytes))).rows).toEqual([]);
    } catch (error) {
      expect(error).toMatchObject({code: 'invalid_roster'});
    }
  });

  await fc.assert(property, {seed: 1});
});

test('skips a row whose e-mail cell holds a million characters', async () => {
  const bytes = Buffer.from(`Name,Email\nAna Ruiz,ana@${'x.'.repeat(500_000)}\nLeo Park,leo@example.com`);

  expect(await previewRoster(bytes)).toMatchObject({recipients: [{name: 'Leo Park'}], skippedRows: [{rowNumber: 2}]});
});
