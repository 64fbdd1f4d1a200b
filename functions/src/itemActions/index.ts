import type {Feature} from '../shared/handler';
import {changeItems} from './changeItems';
import {logItemAgain} from './logItemAgain';
import {recordCourierHandover} from './recordCourierHandover';

export const itemActionsFeature: Feature = {callables: [changeItems, logItemAgain, recordCourierHandover]};
