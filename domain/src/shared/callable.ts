import {z} from 'zod';

/**
 * Who may call: `public` is anyone, `signed_in` any account, `staff` an active member of an organisation, `admin` an
 * active admin, and `support` an account with the provider's support claim.
 */
export type AccessLevel = 'public' | 'signed_in' | 'staff' | 'admin' | 'support';

/** The contract of one callable function, shared by its handler and the app. */
export interface Callable<
  Access extends AccessLevel = AccessLevel,
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  access: Access;
  request: Request;
  response: Response;
  /** How long the app waits for the response, where the default is too short. */
  timeoutMs?: number;
}

export type CallableRequest<Contract extends Callable> = z.input<Contract['request']>;
export type CallableResponse<Contract extends Callable> = z.output<Contract['response']>;

export function defineCallable<Access extends AccessLevel, Request extends z.ZodType, Response extends z.ZodType>(
  contract: Callable<Access, Request, Response>,
) {
  return contract;
}

export const emptyResponseSchema = z.object({});
