import {BODY, buildAddress, buildNote, buildText, findRecipientId, POSTAL} from '@postnook/dev/testing/sampleLabels';
import {describe, expect, test} from 'vitest';

describe('Ana Ruiz is matched', () => {
  test.each([
    'SHIP TO: ANA RUIZ|(650) 555-0147|ANA RUIZ',
    'SHIPTO:ANARUIZ',
    'SHIP TO ANA RUIZ',
    'TOANA RUIZ',
    'TOANARUIZ',
    'T0: ANA RUIZ',
    'O: ANA RUIZ',
    'HIP TO: ANA RUIZ',
    'SHIP|TO: ANA RUIZ',
    'SHIP ANA RUIZ|TO: LUMEN LABS',
    'SHIPANA RUIZ',
    'ATTNANA RUIZ',
    'Kund: Ana Ruiz',
    'Nom: Ana Ruiz',
    'ANA RUIZ|16505550147|BLUE HERON',
    'ANA RUIZ|PH: 650 555 0147',
    'ANA RUIZ 6505550147',
    '6505550147 ANA RUIZ',
    'C054|ANA RUIZ',
    'RDC 01|ANA RUIZ',
    'eVS|ANA RUIZ',
    'ZONE 4|ANA RUIZ',
    'Ref#: 4471-A|ANA RUIZ',
    'Order ID 112-8841|ANA RUIZ',
    'CARRIER - LEAVE IF NO RESPONSE|ANA RUIZ',
    'ADDRESS SERVICE REQUESTED|ANA RUIZ',
    'NO SURCHARGE|ANA RUIZ',
    'RESIDENTIAL|ANA RUIZ',
    'SATURDAY DELIVERY|ANA RUIZ',
    'HOLD AT LOCATION|ANA RUIZ',
    'SAMPLE|ANA RUIZ',
    'VOID - DO NOT SHIP|ANA RUIZ',
    'PERSONAL AND CONFIDENTIAL|ANA RUIZ',
    'PRIVATE & CONFIDENTIAL|ANA RUIZ',
    '*****ECRWSH**C001|ANA RUIZ',
    'T12 P1 4471 AUTO 5-DIGIT 94305|ANA RUIZ',
    'TO THE PARENTS OF|ANA RUIZ',
    'IBM|ANA RUIZ',
    'POSTNL|ANA RUIZ',
    'HORIZON|ANA RUIZ',
    'SUNRISE YOGA|C/O ANA RUIZ',
    'ANA RUIZ,650****147',
    'COASTAL PLUMBING|ANA RUIZ',
    'COASTAL LOCKSMITH ANA RUIZ',
    'ACME CO.|ANA RUIZ',
    'FIRST NATIONAL BANK|ANA RUIZ',
    'MUSTER AG|ANA RUIZ',
    'BOUTIQUE MODE SAS|ANA RUIZ',
    'EJEMPLO S.A.|ANA RUIZ',
    'WEBSHOP B.V.|ANA RUIZ',
    'Amazon.com, Ana Ruiz',
    'Ana Ruiz - Lumen Labs',
    'MR ANA RUIZ',
    'Gent.ma Sig.ra Ana Ruiz',
    'Destination|Ana Ruiz',
    'Van Dijk Advies|T.a.v. Ana Ruiz',
    'M. Ana Ruiz',
    'SGT ANA RUIZ',
    'CPL ANA RUIZ',
    'ANA M RUIZ',
    'ANA RUIZ MD',
    'ANA RUIZ, PH.D.',
    'RUIZ ANA',
    'RUIZ/ANA',
    'ANA RUIZ C054',
    'ANA RUIZ 1 OF 1',
    'ANA RUIZ 2 LBS',
    'ANA RUIZ REF: 8812',
    'ANA RUIZ PO#44812',
    'ANA RUIZ ana@example.com',
    'ANA RUIZ (RETURNS)',
    'ANA RUIZ FAMILY',
    'ANA RUIZ||',
    'ANA RUIZ|LUMEN LABS||',
    'ANA RUIZ|**TEST LABEL - DO NOT SHIP**',
    'ANA RUIZ|LEAVE AT FRONT DOOR',
    'ANA RUIZ|GATE CODE 4471',
    'ANA RUIZ|LUMEN LABS|ATTN: RECEIVING',
    'ANA RUIZ|BY THE BAY APARTMENTS',
    'ANA RUIZ|LUMEN LABS|PHYSICS DEPT|BUILDING 4|FLOOR 2|ROOM 12|GATE 3',
  ])('in %s above a street and a town', async lines => {
    expect(await findRecipientId([...buildAddress(`${lines}|${POSTAL}`), ...BODY])).toBe('Ana Ruiz');
  });

  test.each([
    'ANA RUIZ|900LARKSPURCIR|PALOALTOCA94305-1234',
    'ANA RUIZ|900 LARKSPUR|PALO ALTO CA 9430',
    'ANA RUIZ|900 LARKSPUR|PALO ALTO, California 94305',
    'ANA RUIZ|900 LARKSPUR CIR|94305 PALO ALTO, CA United States',
    'Ana Ruiz QT44102|900 LARKSPUR CIR|94305-1234 PALO ALTO, CA United States',
    'ANA RUIZ|ONE MICROSOFT WAY|REDMOND WA',
    'ANA RUIZ|PSC 1 BOX 1234|APO AE 09009',
    'ANA RUIZ|RR 2|HAY RIVER NT',
    'ANA RUIZ|Hauptstrasse 5|D-10115 Berlin|DEUTSCHLAND',
    'Ana Ruiz|Rose Cottage|Long Lane|Chipping Campden|Gloucestershire|GL55 6HU',
    'Ana Ruiz|Karadeniz Mahallesi 1144 Sokak|Istanbul',
    'Ana Ruiz|1234 AB Amsterdam',
    'Ana Ruiz|Dlouha 12|110 00 Praha 1',
    'Ana Ruiz|12 Long Lane||Chipping Campden|GL55 6HU',
    'Till|Ana Ruiz|Storgatan 12|17744 Jarfalla',
    'Ana Ruiz|XXXX XXXXXXX|XXXXXX XX XXXXX',
    'Ana Ruiz|900 Larkspur Cir',
    'Ana Ruiz 900 Larkspur Cir|Palo Alto CA 94305',
    'Ana Ruiz',
  ])('in %s below a return address', async lines => {
    expect(await findRecipientId([...buildAddress(lines), ...BODY])).toBe('Ana Ruiz');
  });

  test.each([
    'FOR DOMESTIC AND INTERNATIONAL USE',
    'For Domestic Shipments',
    'Thank you for|Shopping Small',
    'Scan for Free Returns',
    'TO SCHEDULE FREE PICKUP',
    'To Our Valued Shoppers',
    'Recipient Signature',
    'Receiver Pays',
    'Name: Blue Widget',
    'Product Name: Cotton Socks',
    'Attention Drivers',
    'ATTENTION: Lithium Batteries',
    'Stamps Endicia',
    'Printed by Leo Park',
  ])('with %s in small print below the label', async lines => {
    const smallPrint = buildText(500, 1450, 20, lines);

    expect(await findRecipientId([...buildAddress(`ANA RUIZ|${POSTAL}`), ...BODY, smallPrint])).toBe('Ana Ruiz');
  });

  test.each([
    ['a name far larger than its street', [buildText(250, 560, 64, 'ANA RUIZ'), buildText(250, 630, 30, POSTAL)]],
    ['a name far smaller than its street', [buildText(250, 580, 22, 'ANA RUIZ'), buildText(250, 630, 44, POSTAL)]],
    [
      'a town far larger than the rest',
      [buildText(250, 560, 26, 'ANA RUIZ|900 LARKSPUR CIR'), buildText(250, 650, 60, 'PALO ALTO CA 94305')],
    ],
    [
      'a street indented far from the name',
      [buildText(200, 560, 30, 'ANA MARIA RUIZ'), buildText(330, 610, 30, POSTAL)],
    ],
    [
      'widely spaced handwriting',
      [
        buildText(300, 500, 40, 'Ana Ruiz'),
        buildText(350, 600, 40, '900 Larkspur Cir'),
        buildText(400, 700, 40, 'Palo Alto CA 94305'),
      ],
    ],
    ['a name below its company, after a gap', [buildText(250, 560, 30, `LUMEN LABS|${POSTAL}||ATTN: ANA RUIZ`)]],
    [
      'a name between the street and the town',
      [buildText(250, 560, 30, 'LUMEN LABS|900 LARKSPUR CIR|ANA RUIZ|PALO ALTO CA 94305')],
    ],
    [
      'a caption far above the address',
      [buildText(100, 420, 30, 'SHIP TO:'), buildText(300, 560, 30, `ANA RUIZ|${POSTAL}`)],
    ],
    [
      'a sort code between the caption and the name',
      [
        buildText(100, 520, 30, 'DELIVER TO:'),
        buildText(330, 520, 30, 'SW1A'),
        buildText(100, 570, 30, `ANA RUIZ|${POSTAL}`),
      ],
    ],
    [
      'a copy of the label as a receipt',
      [
        buildText(250, 560, 34, `ANA RUIZ|${POSTAL}`),
        buildText(700, 1400, 20, `From: ACME INC|12 MAPLE ST|RENO NV 89501||To: ANA RUIZ|${POSTAL}`),
      ],
    ],
  ])('with %s', async (_description, paragraphs) => {
    const [sender] = buildAddress('');

    expect(await findRecipientId([sender, ...paragraphs, ...BODY])).toBe('Ana Ruiz');
  });

  test.each([
    ['the return address cropped off', [buildText(250, 300, 34, `ANA RUIZ|${POSTAL}`), ...BODY]],
    [
      'the address on the right of the return address',
      [buildText(100, 300, 28, 'LEO PARK|12 MAPLE ST|RENO NV 89501'), buildText(650, 300, 28, `ANA RUIZ|${POSTAL}`)],
    ],
    [
      'a small return address below a large address',
      [buildText(200, 300, 44, `ANA RUIZ|${POSTAL}`), buildText(200, 1200, 18, 'LEO PARK|12 MAPLE ST|RENO NV 89501')],
    ],
    [
      "a company's return address below the address",
      [buildText(200, 300, 36, `ANA RUIZ|${POSTAL}`), buildText(200, 1200, 24, 'ACME INC|12 MAPLE ST|RENO NV 89501')],
    ],
    [
      'a letterhead larger than the indented address',
      [buildText(200, 150, 44, 'ACME INC|12 MAPLE ST|RENO NV 89501'), buildText(300, 600, 28, `ANA RUIZ|${POSTAL}`)],
    ],
  ])('with %s', async (_description, paragraphs) => {
    expect(await findRecipientId(paragraphs)).toBe('Ana Ruiz');
  });

  test.each([
    'Ana Ruiz|Rm 214',
    'Please give to Ana Ruiz',
    'To Ana Ruiz|From Leo Park',
    'Ana Ruiz -|your keys',
    'Hi Ana Ruiz,|here is your book|Leo Park',
    'Happy Birthday Ana Ruiz!',
    'Welcome home|Ana Ruiz',
    'FRESH BOWLS|Ana Ruiz|Chicken Caesar|Extra Dressing',
    'Order for Ana Ruiz|Server: Leo Park',
    'Mobile Order|Ana Ruiz',
    'Ana Ruiz|Placed at 6:02 PM|2 Chicken Burrito',
    'Property of Ana Ruiz',
  ])('in the note %s', async lines => {
    expect(await findRecipientId(buildNote(lines))).toBe('Ana Ruiz');
  });
});
