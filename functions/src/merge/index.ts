import {forEachOrganisation} from '../organisations/forEachOrganisation';
import type {Feature} from '../shared/handler';
import {mergeRecipients} from './mergeRecipients';
import {resumeMerges} from './moveHistory';

export const mergeFeature: Feature = {
  callables: [mergeRecipients],
  scheduledJobs: [
    {
      name: 'resumeMerges',
      intervalMinutes: 15,
      run: dependencies => forEachOrganisation(dependencies, organisation => resumeMerges(dependencies, organisation)),
    },
  ],
};
