import {buildParagraph, buildScan} from '@postnook/dev/testing/labelScans';
import {matchInRoster} from '@postnook/dev/testing/rosterMatching';
import {describe, expect, test} from 'vitest';
import {readLabel} from './parseLabel';

function matchAddress(nameLines, roster) {
  const lines = [...nameLines, '900 Larkspur Cir', 'Palo Alto CA 94305'];
  return matchInRoster(readLabel(buildScan([buildParagraph({left: 300, top: 600}, lines)])).nameSpans, roster);
}

describe('a household', () => {
  const PIET = {name: 'Piet Costa', householdNames: ['Marta Costa', 'Lena Vega']};

  test.each(['PIET COSTA', 'MARTA COSTA', 'Lena Vega', 'Marta Costa and Lena Vega'])('matches %s', async name => {
    expect((await matchAddress([name], [PIET])).recipientId).toBe('Piet Costa');
  });

  test('does not match a name that combines two members', async () => {
    expect((await matchAddress(['Marta Vega'], [PIET])).recipientId).toBeNull();
  });

  test('does not match a member who has a namesake', async () => {
    expect((await matchAddress(['Marta Costa'], [PIET, 'Marta Costa'])).doubt).toBe('namesakes');
  });
});

describe('a preferred name', () => {
  const XIAOYU = {name: 'Xiaoyu Chen', preferredName: 'Grace'};

  test.each(['XIAOYU CHEN', 'GRACE CHEN'])('matches %s', async name => {
    expect((await matchAddress([name], [XIAOYU])).recipientId).toBe('Xiaoyu Chen');
  });

  test("does not match when it is another recipient's name", async () => {
    expect((await matchAddress(['Grace Chen'], [XIAOYU, 'Grace Chen'])).doubt).toBe('namesakes');
  });
});

describe('a building', () => {
  const ANA = {name: 'Ana Ruiz', unit: '214', building: 'Baker Hall'};
  const ALEX = {name: 'Alex Ruiz', unit: '214', building: 'Cole'};

  test.each([
    [['A. Ruiz', 'Baker Hall Room 214'], 'Ana Ruiz'],
    [['A. Ruiz', '214 BAKER HALL'], 'Ana Ruiz'],
    [['A. Ruiz', 'Cole Hall', 'Rm 214'], 'Alex Ruiz'],
    [['A. Ruiz', 'Cole #214'], 'Alex Ruiz'],
    [['A. Ruiz', 'Room 214'], null],
    [['A. Ruiz', 'Dane Hall Room 214'], null],
  ])('resolves %j between two rooms 214 to %s', async (lines, expectedId) => {
    expect((await matchAddress(lines, [ANA, ALEX])).recipientId).toBe(expectedId);
  });

  test('does not match an initial in the same room of another building', async () => {
    expect((await matchAddress(['A. Ruiz', 'Cole Hall Room 214'], [ANA])).recipientId).toBeNull();
  });

  test('matches an initial and a room when the label names no building', async () => {
    expect((await matchAddress(['A. Ruiz', 'Room 214'], [ANA])).recipientId).toBe('Ana Ruiz');
  });
});

describe('a mail contact', () => {
  const buildMember = (name, fields = {}) => ({name, businessName: 'Lumen Labs', ...fields});
  const CONTACT = buildMember('Ana Ruiz', {isMailContact: true, unit: '300'});
  const MEMBERS = [buildMember('Leo Park', {unit: '200'}), buildMember('Mia Stone')];

  test.each([[['LUMEN LABS']], [['LUMEN LABS INC', 'Suite 200']]])('gets the mail for %j', async lines => {
    expect((await matchAddress(lines, [...MEMBERS, CONTACT])).recipientId).toBe('Ana Ruiz');
  });

  test.each([
    ['Leo Park', 'Leo Park'],
    ['Noah Quill', null],
  ])('does not get the mail for %s at the business', async (name, expectedId) => {
    expect((await matchAddress(['LUMEN LABS', name], [...MEMBERS, CONTACT])).recipientId).toBe(expectedId);
  });

  test('is found among more members than one query returns', async () => {
    const members = Array.from({length: 100}, (_, index) => buildMember(`Member ${index}`));

    expect((await matchAddress(['LUMEN LABS'], [...members, CONTACT])).recipientId).toBe('Ana Ruiz');
  });

  test('gets nothing once archived', async () => {
    const roster = [...MEMBERS, {...CONTACT, archived: true}];

    expect((await matchAddress(['LUMEN LABS'], roster)).doubt).toBe('shared_business');
  });
});
