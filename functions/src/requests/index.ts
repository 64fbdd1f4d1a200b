import type {Feature} from '../shared/handler';
import {putScanPage} from './putScanPage';
import {resolveRequest} from './resolveRequest';
import {setServiceOffered} from './setServiceOffered';

export const requestsFeature: Feature = {callables: [putScanPage, resolveRequest, setServiceOffered]};
