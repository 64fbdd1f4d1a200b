import type {Feature} from '../shared/handler';
import {createOrganisation} from './createOrganisation';
import {inviteStaff} from './inviteStaff';
import {resendInvitation} from './resendInvitation';
import {updateStaff} from './updateStaff';
import {withdrawInvitation} from './withdrawInvitation';

export const staffFeature: Feature = {
  callables: [createOrganisation, inviteStaff, resendInvitation, withdrawInvitation, updateStaff],
};
