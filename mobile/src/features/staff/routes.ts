import type {ScreenMap} from '@app/navigation/routes';
import {InviteStaffScreen} from './screens/InviteStaffScreen';
import {StaffMemberScreen} from './screens/StaffMemberScreen';
import {StaffScreen} from './screens/StaffScreen';

export type StaffRoutes = {Staff: undefined; InviteStaff: undefined; StaffMember: {staffId: string}};

export const staffScreens: ScreenMap = {
  Staff: StaffScreen,
  InviteStaff: InviteStaffScreen,
  StaffMember: StaffMemberScreen,
};
