export interface SupportRequest {
  id: string;
  /** The sender's organisation. `null` means that the sender was not signed in as staff, so `email` is unverified. */
  orgId: string | null;
  /** The number that the sender and the provider quote, such as `PN-4F7A21C9`. */
  reference: string;
  email: string;
  subject: string;
  message: string;
  createdAt: number;
}
