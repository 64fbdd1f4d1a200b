import {buildParagraph, buildScan} from '@postnook/dev/testing/labelScans';
import {describe, expect, test} from 'vitest';
import {parseLabel} from './parseLabel';

const STREET = '900 Larkspur Cir';
const LOCALITY = 'Palo Alto CA 94305';

function parseAddressee(texts, confidence = 0.98) {
  return parseLabel(buildScan([buildParagraph({left: 250, top: 600, confidence}, texts)]));
}

describe('the name', () => {
  test.each([
    ['a department', ['Dept of Chemistry', 'Ana Ruiz']],
    ['an institution', ['Lakeside University', 'Ana Ruiz']],
    ['"OR CURRENT OCCUPANT" on its own line', ['Ana Ruiz', 'OR CURRENT OCCUPANT']],
    ['"or current resident" after it', ['Ana Ruiz or current resident']],
    ['"SHIPPING MANAGER"', ['SHIPPING MANAGER', 'Ana Ruiz']],
    ['a reference number above it', ['A7636558', 'Ana Ruiz']],
    ['a captioned reference above it', ['REF: 88123', 'Ana Ruiz']],
    ['a phone number below it', ['Ana Ruiz', '(650) 555-0147']],
    ['a phone number after it', ['Ana Ruiz 650-555-0147']],
    ['a title', ['Dr. Ana Ruiz']],
    ['"ATTN:" and the line above it', ['Morgan Stanley', 'ATTN: Ana Ruiz']],
    ['"C/O" after a company', ['Sable Labs', 'C/O Ana Ruiz']],
    ['"c/o" with its slash read as a letter', ['Sable Labs', 'Clo Ana Ruiz']],
    ['the person in whose care it is', ['Ana Ruiz', 'c/o Leo Park']],
    ['a company on the same line', ['Sable Labs ATTN Ana Ruiz']],
    ['a job after a comma', ['Ana Ruiz, Office Manager']],
    ['a job that starts with "Sr."', ['Ana Ruiz - Sr. Analyst']],
    ['a department after a dash', ['Ana Ruiz - Marketing']],
    ['a company after a slash', ['Ana Ruiz / Sable Labs']],
    ['a note in parentheses', ['Ana Ruiz (Biology)']],
    ['a second person on the same line', ['Ana Ruiz and Leo Park']],
    ['a person with a title below it', ['Ana Ruiz', 'Prof. Leo Park']],
    ['a building above it that is named after a person', ['Baker Hall', 'Ana Ruiz']],
    ['a student number after it', ['Ana Ruiz 20481177']],
    ['a "Name:" caption', ['Name: Ana Ruiz']],
    ['an unknown caption above it', ['Parcel For Resident:', 'Ana Ruiz']],
    ['an order number below it', ['Ana Ruiz', 'PO# 448812']],
    ['an e-mail address below it', ['Ana Ruiz', 'ana@example.com']],
  ])('excludes %s', (_description, nameLines) => {
    expect(parseAddressee([...nameLines, STREET, LOCALITY]).recipientNameRaw?.value).toBe('Ana Ruiz');
  });

  test.each([
    ['J0HN 0KAF0R', 'JOHN OKAFOR'],
    ['Neha Subra ma nian', 'Neha Subramanian'],
    ['AnaRuiz', 'Ana Ruiz'],
    ['Ana de la Cruz', 'Ana de la Cruz'],
    ['RUIZ,ANA', 'RUIZ, ANA'],
    ['Ruiz Lopez, Ana Maria', 'Ruiz Lopez, Ana Maria'],
    ['Ana Ruiz - Lopez', 'Ana Ruiz-Lopez'],
    ['Mr. & Mrs. Leo Park', 'Leo Park'],
    ['Ana Martin/ez', 'Ana Martinez'],
    ['Mary Lane', 'Mary Lane'],
    ['Coco Chanel', 'Coco Chanel'],
    ['Tom Hall', 'Tom Hall'],
    ['Attila Nagy', 'Attila Nagy'],
    ['CIOBANU, ION', 'CIOBANU, ION'],
  ])('read as "%s" is "%s"', (text, expected) => {
    expect(parseAddressee([text, STREET, LOCALITY]).recipientNameRaw?.value).toBe(expected);
  });

  test.each([
    ['Zhanerke Nurlanova', 'c/o Leo Park'],
    ['Lowell Ryjikh', 'Morgan Stanley'],
    ['Li Wu', 'John Smith'],
    ['Li Wu', 'Prof. Leo Park'],
    ['Ana Maria de la Cruz', 'c/o Leo Park'],
    ['Maria del Carmen Garcia Lopez', 'c/o Leo Park'],
  ])('is %s, although the line below it, "%s", is more familiar', (name, nextLine) => {
    expect(parseAddressee([name, nextLine, STREET, LOCALITY]).recipientNameRaw?.value).toBe(name);
  });

  test.each([
    ['Sarah Hall and John Smith', 'Sarah Hall'],
    ['Xu Yi (Amy Chen)', 'Xu Yi'],
  ])('is the first of the two people in "%s"', (text, expected) => {
    expect(parseAddressee([text, STREET, LOCALITY]).recipientNameRaw?.value).toBe(expected);
  });

  test.each([
    'John Smith (Jr.)',
    'John Smith - Jr.',
    'John Smith/Jr.',
    'John Smith, Jr.',
    'John Smith, Jr., Sable Labs',
    'John Smith (Jr.) and Leo Park',
  ])('keeps the generation of "%s"', text => {
    expect(parseAddressee([text, STREET, LOCALITY]).recipientNameRaw?.value).toBe('John Smith, Jr.');
  });

  test('is absent when the label addresses only a business', () => {
    const fields = parseAddressee(['Sable Labs', STREET, LOCALITY]);
    expect(fields.recipientNameRaw).toBeUndefined();
    expect(fields.businessNameRaw?.value).toBe('Sable Labs');
  });

  test('is absent when the label addresses only the occupant', () => {
    expect(parseAddressee(['CURRENT RESIDENT', STREET, LOCALITY]).recipientNameRaw).toBeUndefined();
  });

  test('has the confidence of its line', () => {
    expect(parseAddressee(['Ana Ruiz', STREET, LOCALITY], 0.55).recipientNameRaw?.confidence).toBe(0.55);
  });
});

describe('the unit', () => {
  test.each([
    ['2382', ['Ana Ruiz #2382', STREET, LOCALITY]],
    ['2415', ['ANH HAMMES 2415', STREET, LOCALITY]],
    ['1511', ['Maria Solorio 15 11', STREET, LOCALITY]],
    ['1436', ['Ana Ruiz', 'HUB 1436', STREET, LOCALITY]],
    ['1436', ['BOX1436', 'Ana Ruiz', STREET, LOCALITY]],
    ['1436', ['Ana Ruiz', `${STREET} BOX1436`, LOCALITY]],
    ['240', ['Ana Ruiz', '240 NORTH BLDG', STREET, LOCALITY]],
    ['214', ['Ana Ruiz', STREET, 'Baker Hall 214', LOCALITY]],
    ['42', ['Ana Ruiz', `${STREET} Apto 42`, LOCALITY]],
    ['4B', ['Ana Ruiz', STREET, 'Apt. 4B', LOCALITY]],
    ['4B', ['Ana Ruiz', `${STREET} 4B`, LOCALITY]],
    ['4B', ['Ana Ruiz', STREET, LOCALITY, 'Apt 4B']],
    ['424', ['Ana Ruiz', `${STREET} Coom 424`, LOCALITY]],
    ['C', ['Ana Ruiz', `${STREET}, Unit C`, LOCALITY]],
    ['960', ['Ana Ruiz', '900LARKSPURCIRSUITE960', LOCALITY]],
    ['101', ['Ana Ruiz', STREET, 'Room IOl', LOCALITY]],
    ['12', ['Ana Ruiz', 'Unit 12 14 Wattle St', 'Newtown NSW 2042']],
    ['28D', ['Ana Ruiz', '28D-77 Birch St W', 'Ottawa ON K1N 5U5']],
    ['12', ['Ana Ruiz', 'Flat 12', '8 Mill Road', 'Bristol', 'BS1 4DJ']],
  ])('is %s in %j', (expected, texts) => {
    expect(parseAddressee(texts).unitRaw?.value).toBe(expected);
  });

  test.each([
    [['Ana Ruiz', STREET, LOCALITY]],
    [['Ana Ruiz', 'PO Box 1436', LOCALITY]],
    [['Ana Ruiz', '45-12 Ditmars Blvd', 'Astoria NY 11105']],
    [['Ana Ruiz', '12 County Road 7', LOCALITY]],
    [['Ana Ruiz', STREET, 'Jackson MS 39201']],
    [['Ana Ruiz', '10 Rue de la Paix', 'Paris', '75001']],
    [['MS ANA RUIZ', STREET, LOCALITY]],
    [['Stella McLeod', STREET, LOCALITY]],
    [['Ana Ruiz', 'Am Markt 12', '28195 Bremen']],
    [['Ana Ruiz', 'Lindenweg', '12', '28195 Bremen']],
    [['Am Markt 12', '28195 Bremen']],
    [['Ana Ruiz', '78 Collins Street', 'Melbourne VIC', '3000']],
    [['Ana Ruiz GC71263', STREET, LOCALITY]],
    [['Ana Ruiz +1 650 555 0147', STREET, LOCALITY]],
    [['PS Form 2976-A']],
  ])('is absent from %j', texts => {
    expect(parseAddressee(texts).unitRaw).toBeUndefined();
  });
});

test('a name and a unit are read without an address', () => {
  expect(parseAddressee(['A. Ruiz 4B'])).toMatchObject({recipientNameRaw: {value: 'A. Ruiz'}, unitRaw: {value: '4B'}});
});

test('a known name is read by itself', () => {
  expect(parseAddressee(['Ana Ruiz']).recipientNameRaw?.value).toBe('Ana Ruiz');
});

test('the destination address has its state and ZIP code repaired', () => {
  const {destinationAddress} = parseAddressee(['Ana Ruiz', '9 00 Larkspur Cir', 'Dayton,0H 454O2']);
  expect(destinationAddress?.value).toBe('900 Larkspur Cir, Dayton, OH 45402');
});

test('a ZIP code on its own line joins the town and state', () => {
  const {destinationAddress} = parseAddressee(['Ana Ruiz', STREET, 'Tempe, Az', '85281']);
  expect(destinationAddress?.value).toBe('900 Larkspur Cir, Tempe, AZ 85281');
});

test('a street whose type is also a plain word needs no locality', () => {
  expect(parseAddressee(['Ana Ruiz', '22 Old Mill Run']).destinationAddress?.value).toBe('22 Old Mill Run');
});
