import type {Feature} from '../shared/handler';
import {exportItems} from './exportItems';
import {getAnalytics} from './getAnalytics';

export const analyticsFeature: Feature = {callables: [getAnalytics, exportItems]};
