import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import {createContext, useContext, type Context} from 'react';
import type {Scope} from '@app/firebase/documents';
import type {RosterSync} from '@app/services/rosterSync';
import type {Runtime} from '@app/services/runtime';

export interface Membership {
  organisation: Organisation;
  staffUser: StaffUser;
  isAdmin: boolean;
}

export const RuntimeContext = createContext<Runtime | null>(null);
export const ScopeContext = createContext<Scope | null>(null);
export const RosterContext = createContext<RosterSync | null>(null);
export const MembershipContext = createContext<Membership | null>(null);
/** True while the biometric lock covers the screens, which stay mounted under it. */
export const IsLockedContext = createContext(false);

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (!value) throw new Error(`${name} has no provider above this component`);
  return value;
}

export const useRuntime = () => useRequiredContext(RuntimeContext, 'RuntimeContext');
export const useServices = () => useRuntime().services;
export const useScope = () => useRequiredContext(ScopeContext, 'ScopeContext');
export const useRosterSync = () => useRequiredContext(RosterContext, 'RosterContext');
/** The signed-in staff member and their organisation, both live. */
export const useMembership = () => useRequiredContext(MembershipContext, 'MembershipContext');
