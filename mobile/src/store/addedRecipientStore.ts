import {create} from 'zustand';

export interface AddedRecipient {
  /** The picker that opened the form. */
  pickerId: string;
  recipientId: string;
  /** Set when the new person joined the household of `recipientId`. */
  householdName: string | null;
}

/** Returns the result of the recipient form to a picker, since a route's parameters cannot hold a callback. */
export const useAddedRecipientStore = create<{added: AddedRecipient | null}>(() => ({added: null}));
