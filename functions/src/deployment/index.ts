import type {Feature} from '../shared/handler';
import {checkDeployment} from './checkDeployment';

export const deploymentFeature: Feature = {callables: [checkDeployment]};
