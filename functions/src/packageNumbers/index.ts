import type {Feature} from '../shared/handler';
import {leasePackageNumbers} from './leasePackageNumbers';

export const packageNumbersFeature: Feature = {callables: [leasePackageNumbers]};
