import {readFixture} from '@postnook/dev/testing/fixtures';
import {buildScan} from '@postnook/dev/testing/labelScans';
import {matchInRoster} from '@postnook/dev/testing/rosterMatching';
import {expect, test} from 'vitest';
import {previewRoster} from '../recipients/roster/previewRoster';
import {readLabel} from './fields/parseLabel';
import {createTextLine} from './layout/textLine';

const {recipients} = await previewRoster(await readFixture('recognised-text/recipients.csv'));
const roster = recipients.map(recipient => ({...recipient, id: recipient.name}));
const labels = String(await readFixture('recognised-text/labels.jsonl'))
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

function matchLines(rows) {
  const lines = rows.map(([text, confidence, left, y, length, height]) => ({
    ...createTextLine({center: {x: left + length / 2, y}, angle: 0, length, height, bend: 0}, 0, 0),
    text,
    confidence,
  }));
  return matchInRoster(readLabel(buildScan([lines])).nameSpans, roster);
}

test.each(labels.filter(label => label.isAutomatic))('label $id matches $addressee', async ({lines, addressee}) => {
  expect((await matchLines(lines)).recipientId).toBe(addressee);
});

test.each(labels.filter(label => label.addressee && !label.isAutomatic))(
  'label $id suggests $addressee first',
  async ({lines, addressee}) => {
    expect((await matchLines(lines)).suggestions[0].recipientId).toBe(addressee);
  },
);

test.each(labels.filter(label => !label.addressee))('label $id matches nobody', async ({lines}) => {
  expect((await matchLines(lines)).recipientId).toBeNull();
});
