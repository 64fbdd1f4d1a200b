import {defineDefaults} from './migration';

export const sessionRevocation = defineDefaults('staffUsers', {sessionsValidFrom: 0});
