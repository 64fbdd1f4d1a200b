import {forEachOrganisation} from '../organisations/forEachOrganisation';
import type {Feature} from '../shared/handler';
import {designateGuest} from './designateGuest';
import {removeExpiredGuests} from './removeExpiredGuests';

export const guestsFeature: Feature = {
  callables: [designateGuest],
  scheduledJobs: [
    {
      name: 'removeExpiredGuests',
      intervalMinutes: 15,
      run: dependencies =>
        forEachOrganisation(dependencies, organisation => removeExpiredGuests(dependencies, organisation)),
    },
  ],
};
