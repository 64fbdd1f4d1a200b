import type {Feature} from '../shared/handler';
import {createSupportRequest} from './createSupportRequest';

export const supportFeature: Feature = {callables: [createSupportRequest]};
