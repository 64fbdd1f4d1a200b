import {forEachOrganisation} from '../organisations/forEachOrganisation';
import {retryDueEmails} from '../outbox/retryDueEmails';
import type {Feature} from '../shared/handler';
import {notifyAll} from './notifyAll';
import {releaseEndedHolds} from './releaseEndedHolds';
import {resendNotification} from './resendNotification';
import {resolveEmailFailure} from './resolveEmailFailure';
import {sendStaleReminders} from './sendStaleReminders';

export const notificationsFeature: Feature = {
  callables: [notifyAll, resendNotification, resolveEmailFailure],
  scheduledJobs: [
    {name: 'retryDueEmails', intervalMinutes: 1, run: retryDueEmails},
    {
      name: 'sendStaleReminders',
      intervalMinutes: 60,
      run: dependencies =>
        forEachOrganisation(dependencies, organisation => sendStaleReminders(dependencies, organisation)),
    },
    {
      name: 'releaseEndedHolds',
      intervalMinutes: 15,
      run: dependencies =>
        forEachOrganisation(dependencies, organisation => releaseEndedHolds(dependencies, organisation)),
    },
  ],
};
