import type {Feature} from '../shared/handler';
import {resolveRequest} from './resolveRequest';

export const requestsFeature: Feature = {callables: [resolveRequest]};
