import {buildParagraph} from '@postnook/dev/testing/labelScans';
import {BODY, buildAddress, buildNote, buildText, findRecipientId, POSTAL} from '@postnook/dev/testing/sampleLabels';
import {describe, expect, test} from 'vitest';

describe('Leo Park is not matched', () => {
  test.each([
    'IMANI COLE|C/O LEO PARK',
    'IMANI COLE|CO LEO PARK',
    'IMANI COLE % LEO PARK',
    'IMANI COLE|LEO PARK LAB',
    'IMANI COLE|LUMEN LABS|LEO PARK',
    'IMANI COLE|6505550147|LEO PARK',
    'IMANI COLE||LEO PARK',
    'IMANI COLE|REF: 8812|LEO PARK',
    'IMANI COLE 2 LBS|C/O LEO PARK',
    'IMANI COLE PO#44812|C/O LEO PARK',
    'IMANI COLE imani@example.com|C/O LEO PARK',
    'IMANI COLE 94305|C/O LEO PARK',
    'IMANI COLE|GUEST OF LEO PARK',
    'IMANI COLE|CONTACT: LEO PARK',
    'IMANI COLE|Customer Service Name: LEO PARK',
    'IMANI|C/O LEO PARK',
    'ZHANERKE|C/O LEO PARK',
    'ZHANERKE BOX|C/O LEO PARK',
    'THI BAY|LEO PARK',
    'JORDAN|LEO PARK',
    'MARY LANE|LEO PARK',
    'AUTUMN BROWN|LEO PARK',
    'BROWN, HUNTER|LEO PARK',
    'ROSE HILL|LEO PARK',
    'GRACE PARK|LEO PARK',
    'WILL YOUNG|LEO PARK',
    'STORM BAKER|LEO PARK',
    'STORM BAKER|C/O LEO PARK',
    'STORM BAKER LEO PARK',
    'PROMISE OKORO|LEO PARK',
    'GIFT BANDA|LEO PARK',
    'IMANI SALES|LEO PARK',
    'BIN TAN|LEO PARK',
    'J BAKER|LEO PARK',
    'ZHANERKE BAKER|LEO PARK',
    'ZHANERKE NURLANOVA TREASURER|LEO PARK',
    'LEO PARK|ATTN: IMANI COLE',
    'LEO PARK|FOR IMANI COLE',
    'LEO PARK HALL',
    'LEO PARK & ASSOCIATES',
    'LEO PARK MEMORIAL FUND',
    'CLEO PARK',
    'TOLEO PARKER',
    'LEO PARKINSON',
    'LEO PARK-SMITH|IMANI COLE|ATTN: IMANI COLE',
    'ST LEO PARK',
    'PO: LEO PARK|IMANI COLE',
    'REF LEO PARK|IMANI COLE',
    'Gift from Leo Park|IMANI COLE',
    'On behalf of Leo Park|IMANI COLE',
  ])('in %s above a street and a town', async lines => {
    expect(await findRecipientId([...buildAddress(`${lines}|${POSTAL}`), ...BODY])).toBeNull();
  });

  test.each([
    'LUMEN LABS|LEO PARK DRIVE|PALO ALTO CA 94305',
    'Lumen Labs|Leo Park Strasse 4|10115 Berlin',
    'Lumen Labs|Rue Leo Park 4|1000 Bruxelles',
    'LUMEN LABS|4 HIGH STREET|LEO PARK|LS1 5PQ',
    'LUMEN LABS|4 HIGH STREET|LEO PARK',
    'SHIP TO: LUMEN LABS|4 HIGH STREET|LEO PARK|LEEDS LS1 5PQ',
    'LUMEN LABS|900 LARKSPUR CIR|LEO PARK|CA 94305',
    'LUMEN LABS|LEO PARK|LS1 5PQ',
    'LUMEN LABS|THE GREEN|LEO PARK|KENT|TN12 8AA',
    'LUMEN LABS|UNIT 4 LEO PARK|MILL ROAD|LEEDS LS1 5PQ',
    `LUMEN LABS|${POSTAL}|REF: LEO PARK`,
    `LUMEN LABS|${POSTAL}|Sales rep Leo Park`,
  ])('in %s', async lines => {
    expect(await findRecipientId(buildAddress(lines))).toBeNull();
  });

  test.each([
    `IMANI COLE|${POSTAL}`,
    'Imani Cole|900 Larkspur',
    'Zhanerke Nurlanova',
    'Zhanerke',
    'Grandma|Rose Cottage',
    'LUMEN LABS',
    `ZAPPOS RETURNS|${POSTAL}`,
    'MAIL ROOM|BUILDING 4',
    'PALO ALTO CA 94305',
    '900 LARKSPUR CIR',
  ])('as the sender of a parcel to %s', async lines => {
    const sender = buildText(100, 150, 26, 'LEO PARK|12 MAPLE ST|RENO NV 89501');

    expect(await findRecipientId([sender, buildText(350, 650, 34, lines)])).toBeNull();
  });

  describe.each(['IMANI COLE', 'LUMEN LABS', 'ZAPPOS RETURNS'])(
    'as an uncaptioned sender below the address of %s',
    addressee => {
      test.each([
        ['in the same print', buildText(200, 900, 30, 'LEO PARK|12 MAPLE ST|RENO NV 89501')],
        ['in smaller print', buildText(200, 900, 24, 'LEO PARK|12 MAPLE ST|RENO NV 89501')],
        ['in larger print', buildText(200, 900, 38, 'LEO PARK|12 MAPLE ST|RENO NV 89501')],
        ['further left', buildText(100, 900, 30, 'LEO PARK|12 MAPLE ST|RENO NV 89501')],
        ['on one line', buildText(300, 1400, 28, 'Leo Park, 12 Maple St, Reno NV 89501')],
      ])('%s', async (_description, sender) => {
        expect(await findRecipientId([buildText(200, 300, 30, `${addressee}|${POSTAL}`), sender])).toBeNull();
      });
    },
  );

  test.each([
    ['a name with no street', [buildText(100, 150, 26, 'LEO PARK'), buildText(350, 650, 34, 'Zhanerke Nurlanova')]],
    [
      'an "ATTN" line',
      [
        buildText(100, 150, 40, 'ACME INC|ATTN: LEO PARK|12 MAPLE ST|RENO NV 89501'),
        buildText(350, 650, 26, `IMANI COLE|${POSTAL}`),
      ],
    ],
    [
      'a contact beside the return address',
      [
        buildText(100, 150, 26, 'From:|ACME INC|12 MAPLE ST|RENO NV 89501'),
        buildText(600, 150, 26, 'Contact:|Leo Park'),
        buildText(100, 500, 30, `To:|LUMEN LABS|${POSTAL}`),
      ],
    ],
    [
      'a form with a name field',
      [
        buildText(100, 150, 26, 'SENDER'),
        buildText(100, 260, 26, 'Name: Leo Park'),
        buildText(100, 500, 26, 'RECEIVER'),
        buildText(100, 610, 26, 'Name: Imani Cole'),
      ],
    ],
    [
      'captions in an unlisted language',
      [
        buildText(100, 150, 30, 'Penerima: Imani Cole|Jl. Melati No. 4|Jakarta 12110'),
        buildText(100, 500, 30, 'Pengirim: Leo Park|Jl. Mawar No. 9|Bandung 40111'),
      ],
    ],
    [
      "an indent and smaller print below a person's address",
      [buildText(200, 300, 30, `IMANI COLE|${POSTAL}`), buildText(400, 900, 26, 'LEO PARK|12 MAPLE ST|RENO NV 89501')],
    ],
    [
      'an address with no town above',
      [
        buildText(200, 300, 30, 'IMANI COLE|900 LARKSPUR CIR'),
        buildText(200, 900, 30, 'LEO PARK|12 MAPLE ST|RENO NV 89501'),
      ],
    ],
    [
      'a return address turned sideways',
      [
        buildText(200, 300, 30, `IMANI COLE|${POSTAL}`),
        buildParagraph({left: 200, top: 900, height: 30, groupIndex: 1}, ['LEO PARK', '12 MAPLE ST', 'RENO NV 89501']),
      ],
    ],
  ])('as the sender, with %s', async (_description, paragraphs) => {
    expect(await findRecipientId(paragraphs)).toBeNull();
  });

  test.each([
    'Questions? Call Leo Park',
    'If found please contact Leo Park',
    'Ask Leo Park',
    'Happy birthday Zhanerke!|Leo Park',
    'Zhanerke,|here is your book|Leo Park',
    'Hi Imani,|here is your book|Leo Park',
    'Enjoy!|Leo Park',
    'Your friend,|Leo Park',
    'Love Leo Park',
    'With compliments|Leo Park',
    'Courtesy of Leo Park',
    'Checked Leo Park',
    'Return to Leo Park',
    'Signed Leo Park',
    'Vote Leo Park',
    'Your shopper today|Leo Park',
  ])('in the note %s', async lines => {
    expect(await findRecipientId(buildNote(lines))).toBeNull();
  });
});
