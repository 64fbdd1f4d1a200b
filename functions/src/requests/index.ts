import type {Feature} from '../shared/handler';
import {putScanPage} from './putScanPage';
import {resolveRequest} from './resolveRequest';

export const requestsFeature: Feature = {callables: [putScanPage, resolveRequest]};
