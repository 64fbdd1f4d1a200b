import type {Feature} from '../shared/handler';
import {getSessionStatus} from './getSessionStatus';
import {requestSignInCode} from './requestSignInCode';
import {copyRecentRevocationsJob, revokeEarlierSessions} from './revokeEarlierSessions';
import {verifySignInCode} from './verifySignInCode';

export const authFeature: Feature = {
  callables: [requestSignInCode, verifySignInCode, getSessionStatus, revokeEarlierSessions],
  scheduledJobs: [copyRecentRevocationsJob],
};
