import {expect, test} from 'vitest';
import {buildMailroom, isMailroomChoiceNeeded, resolveMailroom} from './mailroom';

const createOrganisation = (ids, closedId) => ({
  mailrooms: ids.map(id => buildMailroom({id, isClosed: id === closedId})),
});

test.each([
  ['one mailroom needs no choice', ['main'], undefined, undefined, 'main', false],
  ['several mailrooms need a choice', ['main', 'north'], undefined, undefined, 'main', true],
  ['a choice is kept', ['main', 'north'], undefined, 'north', 'north', false],
  ['the only open mailroom replaces a closed choice', ['main', 'north'], 'main', 'main', 'north', false],
  ['a closed choice stays current until the next', ['main', 'north', 'east'], 'north', 'north', 'north', true],
  ['an unknown choice is asked again', ['main', 'north'], undefined, 'east', 'main', true],
])('%s', (_name, ids, closedId, chosenId, expectedId, isNeeded) => {
  const organisation = createOrganisation(ids, closedId);

  expect([resolveMailroom(organisation, chosenId).id, isMailroomChoiceNeeded(organisation, chosenId)]).toEqual([
    expectedId,
    isNeeded,
  ]);
});
