/** The most documents that each of Home's lists reads until staff expand it. */
export const HOME_READ_LIMITS = {
  /** Each of these two includes a last document that only shows that there are more. */
  expectedPickups: 4,
  itemsPerExpectedPickup: 4,
  inPersonItems: 4,
} as const;
