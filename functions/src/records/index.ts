import type {Feature} from '../shared/handler';
import {sendItemRecord} from './sendItemRecord';

export const recordsFeature: Feature = {callables: [sendItemRecord]};
