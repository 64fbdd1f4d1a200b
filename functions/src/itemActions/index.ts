import type {Feature} from '../shared/handler';
import {changeItems} from './changeItems';
import {logItemAgain} from './logItemAgain';

export const itemActionsFeature: Feature = {callables: [changeItems, logItemAgain]};
