import {FIRST_MAILROOM_ID, buildMailroom} from '@postnook/domain/mailrooms/mailroom';
import type {Organisation} from '@postnook/domain/organisations/organisation';

/** `shelves` is a shorthand for one mailroom with those shelves. */
export type OrganisationFields = Partial<Organisation> & {shelves?: string[]};

export const FRONT_DESK = buildMailroom({
  id: FIRST_MAILROOM_ID,
  name: 'Front desk',
  directions: 'Ground floor of Harlow House, beside the lifts',
  openingHours: 'Mon to Fri 8:00–18:00, Sat 9:00–13:00',
  shelves: ['A1', 'A2', 'B1'],
});

export const NORTH_HALL = buildMailroom({
  id: 'north',
  name: 'North Hall',
  directions: 'Room 12, through the courtyard',
  openingHours: 'Mon to Fri 12:00–20:00',
  shelves: ['A1', 'N1', 'N2'],
});

/** The organisation fields for a test with several mailrooms. */
export const TWO_MAILROOMS = {mailrooms: [FRONT_DESK, NORTH_HALL]};

/** The fields of an item that the front desk has sent to North Hall. */
export const IN_TRANSIT_TO_NORTH = {
  mailroomId: NORTH_HALL.id,
  transfer: {fromMailroomId: FRONT_DESK.id, fromLocation: 'A1', toMailroomId: NORTH_HALL.id, sentAt: Date.now()},
};
