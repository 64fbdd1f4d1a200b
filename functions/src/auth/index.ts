import type {Feature} from '../shared/handler';
import {requestSignInCode} from './requestSignInCode';
import {verifySignInCode} from './verifySignInCode';

export const authFeature: Feature = {callables: [requestSignInCode, verifySignInCode]};
