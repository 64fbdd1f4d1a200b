import {buildParagraph, buildScan} from '@postnook/dev/testing/labelScans';
import {matchInRoster} from '@postnook/dev/testing/rosterMatching';
import {describe, expect, test} from 'vitest';
import {readLabel} from './parseLabel';

const POSTAL_LINES = ['900 Larkspur Cir', 'Palo Alto CA 94305'];
const SENDER_LINES = ['Leo Park', '12 Maple St', 'Reno NV 89501'];
const SMALL_SENDER = buildParagraph({left: 120, top: 150, height: 24}, SENDER_LINES);
const LABEL_BODY = ['UPS GROUND', 'CA 941 9-03', 'BILLING: P/P', '1 OF 1'].map((text, index) =>
  buildParagraph({left: 150, top: 900 + 150 * index, height: 50}, [text]),
);
const ROSTER = ['Ana Ruiz', 'Leo Park'];

const buildText = texts => buildParagraph({left: 300, top: 600}, texts);
const matchParagraphs = (paragraphs, roster = ROSTER) =>
  matchInRoster(readLabel(buildScan(paragraphs)).nameSpans, roster);
const matchAddress = (nameLines, roster?) => matchParagraphs([buildText([...nameLines, ...POSTAL_LINES])], roster);

describe('an address', () => {
  test.each([
    [['Lumen Labs', 'Ana Ruiz']],
    [['Lumen Labs', 'c/o Ana Ruiz']],
    [['AT&T', 'Ana Ruiz']],
    [['Dept of Chemistry', 'Ana Ruiz']],
    [['REF: 88123', 'Ana Ruiz']],
    [['Baker Hall', 'Ana Ruiz']],
    [['Quillex Nimbara', 'ATTN: Ana Ruiz']],
    [['Ana Ruiz', 'c/o Leo Park']],
    [['c/o Leo Park', 'Ana Ruiz']],
    [['Ana Ruiz', 'Quillex Nimbara']],
    [['Ana Ruiz and Leo Park']],
    [['Lumen Labs Ana Ruiz']],
    [['Lumen Labs | Ana Ruiz']],
    [['Ana Ruiz, Red Oak']],
    [['Ana Ruiz Office Manager']],
    [['QT4410 Ana Ruiz']],
    [['Ana Ruiz ID 5529']],
    [['Frau Ana Ruiz']],
    [['Herrn', 'Ana Ruiz']],
    [['Ana Ruiz', 'Institute for Advanced Study']],
  ])('matches Ana Ruiz in %j', async nameLines => {
    expect((await matchAddress(nameLines)).recipientId).toBe('Ana Ruiz');
  });

  test.each([
    ['an unfamiliar name', 'Quillex Nimbara', 'Leo Park'],
    ['one unfamiliar word', 'Zhanerke', 'Leo Park'],
    ['a surname that is a building word', 'Sarah Hall', 'Leo Park'],
    ['a building word before "c/o"', 'Zhanerke Hall', 'c/o Leo Park'],
    ['a surname that is a company word', 'Zhanerke Co', 'Leo Park'],
    ['a surname that is a department word', 'Maria Sales', 'c/o Leo Park'],
    ['a name of five words', 'Juan Carlos Maria Garcia Lopez', 'c/o Leo Park'],
    ['a name with a job and no comma', 'Imani Cole Director', 'Leo Park'],
    ['a couple', 'Ana & Tom Cole', 'c/o Leo Park'],
    ['a name without its space', 'SARAHHALL', 'LEO PARK'],
    ['a name with a reference', 'Imani Cole A881234B', 'c/o Leo Park'],
    ['a name and a company with no separator', 'Ana Cole Lumen Labs', 'c/o Leo Park'],
    ['a title and a surname', 'Dr. Plaza', 'c/o Leo Park'],
  ])('only suggests a recipient below %s', async (_description, ...nameLines) => {
    expect(await matchAddress(nameLines)).toMatchObject({
      recipientId: null,
      doubt: 'other_addressee',
      suggestions: [{recipientId: 'Leo Park'}],
    });
  });

  test.each(['Leo Park Elementary School', 'Friends of Leo Park', 'Oluwaseun Leo Park'])(
    'does not match the name inside "%s"',
    async name => {
      expect((await matchAddress([name])).recipientId).toBeNull();
    },
  );

  test('matches a recipient whose name is worded like a company, not the person after "c/o"', async () => {
    expect((await matchAddress(['KEVIN CO', 'C/O ANA RUIZ'], ['Kevin Co', 'Ana Ruiz'])).recipientId).toBe('Kevin Co');
  });

  test.each([[['Red Oak', 'Ana Ruiz']], [['Ana Ruiz Red Oak']]])(
    "takes the other words of %j for the recipient's business, and fills both fields",
    async nameLines => {
      expect(await matchAddress(nameLines, [{name: 'Ana Ruiz', businessName: 'Red Oak'}])).toMatchObject({
        recipientId: 'Ana Ruiz',
        fields: {recipientNameRaw: {value: 'Ana Ruiz'}, businessNameRaw: {value: 'Red Oak'}},
      });
    },
  );

  test('matches a recipient whose name is ordinary words, above an unfamiliar line', async () => {
    expect((await matchAddress(['Blue Heron', 'Quillex Nimbara'], ['Blue Heron'])).recipientId).toBe('Blue Heron');
  });

  test("does not match a business's only recipient when it names someone else", async () => {
    const roster = [{name: 'Ana Ruiz', businessName: 'Sable Labs'}];

    expect((await matchAddress(['Sable Labs', 'Maria Sales'], roster)).recipientId).toBeNull();
  });

  test("takes the recipient's mailbox, not the building's suite, for the unit", async () => {
    const address = buildText(['A. Ruiz', '900 Larkspur Cir Ste 200 PMB 12', 'Palo Alto CA 94305']);

    expect(await matchParagraphs([address], [{name: 'Ana Ruiz', unit: '12'}])).toMatchObject({
      recipientId: 'Ana Ruiz',
      fields: {unitRaw: {value: '12'}},
    });
  });

  test('does not suggest the person that its street is named after', async () => {
    const address = buildText(['Lumen Labs', '12 Leo Park Blvd', 'Palo Alto CA 94305']);

    expect((await matchParagraphs([address])).suggestions).toEqual([]);
  });

  test('matches a contact below it', async () => {
    const address = buildText(['Receiving Dock', ...POSTAL_LINES, 'Attn: Ana Ruiz']);

    expect((await matchParagraphs([address])).recipientId).toBe('Ana Ruiz');
  });

  test('matches a contact in a column beside it', async () => {
    const contact = buildParagraph({left: 800, top: 600}, ['Contact:', 'Ana Ruiz']);

    expect((await matchParagraphs([buildText(['TO: Lumen Labs', ...POSTAL_LINES]), contact])).recipientId).toBe(
      'Ana Ruiz',
    );
  });

  test("matches by the recogniser's second reading of the name", async () => {
    const [name, ...postalLines] = buildText(['Ana Kuiz', ...POSTAL_LINES]);
    const unsureName = {...name, confidence: 0.6, alternatives: [{text: 'Ana Ruiz', likelihood: 0.4}]};

    expect(await matchParagraphs([[unsureName, ...postalLines]])).toMatchObject({
      recipientId: 'Ana Ruiz',
      fields: {recipientNameRaw: {value: 'Ana Ruiz'}},
    });
  });
});

describe('a note', () => {
  test.each([
    [['Ana Ruiz']],
    [['For Ana Ruiz', 'love, Leo Park']],
    [['From Leo Park for Ana Ruiz']],
    [['From: Leo Park', 'To: Ana Ruiz']],
    [['SPOTLESS WASH', 'Ana Ruiz', '2 coats']],
    [['Order 1182', 'Customer: Ana Ruiz', 'Packed by Leo Park']],
  ])('matches Ana Ruiz in %j', async texts => {
    expect((await matchParagraphs([buildText(texts)])).recipientId).toBe('Ana Ruiz');
  });

  test.each([
    [['From Leo Park']],
    [['Left by Leo Park']],
    [['Thanks!', 'Leo Park']],
    [['Imani Cole', 'Leo Park']],
    [['For Zhanerke Nurlanova', 'Leo Park']],
    [['For Grandma', 'Leo Park']],
    [['A gift for Zhanerke Nurlanova', 'Leo Park']],
    [['Stylist: Leo Park']],
  ])('matches nobody in %j', async texts => {
    expect((await matchParagraphs([buildText(texts)])).recipientId).toBeNull();
  });
});

describe('a recipient in another role', () => {
  const STRANGER = buildText(['Imani Cole', ...POSTAL_LINES]);

  test("is not matched as the sender's contact just above a caption beside the addressee", async () => {
    const lines = buildParagraph({left: 300, top: 560}, ['Leo Park', 'Ana Ruiz', ...POSTAL_LINES]);
    const caption = buildParagraph({left: 150, top: 598}, ['To:']);

    expect((await matchParagraphs([lines, caption])).recipientId).toBe('Ana Ruiz');
  });

  test.each([
    ['the sender', SMALL_SENDER],
    ['a brand', buildParagraph({left: 100, top: 100, height: 90}, ['LEO PARK'])],
    ['the packer', buildParagraph({left: 300, top: 712}, ['Packed by: Leo Park'])],
    ['the payer', buildParagraph({left: 800, top: 600}, ['Bill to:', ...SENDER_LINES])],
  ])('is not matched as %s', async (_description, paragraph) => {
    expect((await matchParagraphs([paragraph, STRANGER])).recipientId).toBeNull();
  });

  test('is only suggested from a return address, with the addressee torn off', async () => {
    expect(await matchParagraphs([SMALL_SENDER, ...LABEL_BODY])).toMatchObject({
      recipientId: null,
      doubt: 'other_role',
      suggestions: [{recipientId: 'Leo Park'}],
    });
  });

  test('is not matched from a return address below a postage header', async () => {
    const header = buildParagraph({left: 600, top: 100, height: 24}, [
      'US POSTAGE PAID',
      'Pitney',
      'ComBas',
      '028W',
      'X1',
    ]);
    const sender = buildParagraph({left: 120, top: 450, height: 24}, SENDER_LINES);
    const footer = buildParagraph({left: 300, top: 1300}, ['USPS TRACKING #', '9400 1000']);

    expect((await matchParagraphs([header, sender, footer])).recipientId).toBeNull();
  });

  test.each(['Imani Love', 'LOVE, IMANI', 'Tom Best'])(
    'is not matched as the sender of a parcel for %s',
    async name => {
      expect((await matchParagraphs([SMALL_SENDER, buildText([name, ...POSTAL_LINES])])).recipientId).toBeNull();
    },
  );

  test('is not matched from a full return address above a name alone', async () => {
    expect((await matchParagraphs([SMALL_SENDER, buildText(['Helen Cole'])])).recipientId).toBeNull();
  });

  test('is not matched from a full return address above a name and a room', async () => {
    const sender = buildParagraph({left: 120, top: 300, height: 40}, SENDER_LINES);
    const addressee = buildParagraph({left: 400, top: 800}, ['Imani Cole', 'Room 214']);

    expect((await matchParagraphs([sender, addressee])).recipientId).toBeNull();
  });
});

describe("an address below a shop's, in the same print on a label with a barcode", () => {
  function matchBelowShop(nameLines) {
    const shop = buildParagraph({left: 300, top: 300}, ['Quillex', '12 Maple St', 'Reno NV 89501']);
    const scan = buildScan([shop, buildText([...nameLines, ...POSTAL_LINES])], ['D10011354453707']);
    return matchInRoster(readLabel(scan).nameSpans, ROSTER);
  }

  test('is matched when it repeats the name', async () => {
    expect((await matchBelowShop(['Ana Ruiz', 'Ana Ruiz'])).recipientId).toBe('Ana Ruiz');
  });

  test('is otherwise only suggested', async () => {
    expect(await matchBelowShop(['Ana Ruiz'])).toMatchObject({
      recipientId: null,
      suggestions: [{recipientId: 'Ana Ruiz'}],
    });
  });
});

test('two labels equally near the middle give two suggestions', async () => {
  const first = buildParagraph({left: 300, top: 500}, ['SHIP TO:', 'Ana Ruiz', ...POSTAL_LINES]);
  const second = buildParagraph({left: 300, top: 1000}, ['SHIP TO:', ...SENDER_LINES]);

  expect(await matchParagraphs([first, second])).toMatchObject({doubt: 'other_addressee', suggestions: [{}, {}]});
});

test('a page of names gives twelve spans at most', () => {
  const page = buildParagraph({left: 100, top: 50, height: 20}, Array(60).fill('Ana Maria Ruiz Lopez'));

  expect(readLabel(buildScan([page])).nameSpans).toHaveLength(12);
});
