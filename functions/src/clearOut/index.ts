import {forEachOrganisation} from '../organisations/forEachOrganisation';
import type {Feature} from '../shared/handler';
import {clearOutItems} from './clearOutItems';
import {expireFinalNotices} from './expireFinalNotices';

export const clearOutFeature: Feature = {
  callables: [clearOutItems],
  scheduledJobs: [
    {
      name: 'expireFinalNotices',
      intervalMinutes: 15,
      run: dependencies =>
        forEachOrganisation(dependencies, organisation => expireFinalNotices(dependencies, organisation)),
    },
  ],
};
