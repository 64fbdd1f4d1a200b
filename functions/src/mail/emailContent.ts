/** What an e-mail is about, as ids. Each delivery attempt reads the current documents and renders them. */
export type EmailContent =
  /** Covers only the items whose `pendingEmailId` is the e-mail's id. */
  | {kind: 'arrival'; recipientId: string; itemIds: string[]}
  | {kind: 'reminder'; recipientId: string; itemIds: string[]}
  | {kind: 'new_code'; recipientId: string}
  | {kind: 'request_resolved'; requestId: string}
  | {kind: 'pickup_receipt'; recipientId: string; proofId: string}
  | {kind: 'outbound_sent'; itemId: string}
  | {kind: 'pickup_person_confirmation'; recipientId: string; pickupPersonId: string | null}
  | {
      kind: 'pickup_person_changed';
      addresseeId: string;
      recipientId: string;
      pickupPersonId: string;
      isRemoved: boolean;
    }
  | {kind: 'invitation'; staffId: string}
  | {kind: 'sign_in_code'; uid: string}
  | {kind: 'support_request'; supportRequestId: string}
  | {kind: 'branding_test'; staffId: string};

export type EmailKind = EmailContent['kind'];
export type EmailContentOf<Kind extends EmailKind> = Extract<EmailContent, {kind: Kind}>;
