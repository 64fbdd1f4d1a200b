import type {Feature} from '../shared/handler';
import {exportItems} from './exportItems';
import {getAnalytics} from './getAnalytics';
import {getHomeCounts} from './getHomeCounts';

export const analyticsFeature: Feature = {callables: [getHomeCounts, getAnalytics, exportItems]};
