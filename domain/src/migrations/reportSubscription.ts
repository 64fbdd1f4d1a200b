import {defineDefaults} from './migration';

export const reportSubscription = defineDefaults('staffUsers', {nextReportMonth: null});
