import {z} from 'zod';

/** Why an inbound item was not matched automatically. The app words each reason. */
export const matchDoubtSchema = z.enum([
  /** No recipient is like the label's name. */
  'not_found',
  /** The best score is below the threshold, or the name is part of a longer one. */
  'partial_name',
  /** More than one recipient reaches the threshold. */
  'namesakes',
  /** The label names only a business, and it has more than one recipient. */
  'shared_business',
  /** The name is unsure, and could be a misreading of another. */
  'unclear_name',
  /** The label's unit is not the recipient's. */
  'other_unit',
  /** Another name on the label is as likely to be the addressee, or likelier. */
  'other_addressee',
  /** The name is not where an addressee's would be. */
  'other_role',
  'archived',
  /** Staff undid the match, so only staff set the next one. */
  'cleared_by_staff',
]);

export type MatchDoubt = z.infer<typeof matchDoubtSchema>;
