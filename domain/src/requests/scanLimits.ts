export const MAX_SCAN_PAGE_COUNT = 20;

/**
 * A full scan is then 6.6 MB, which base64 makes 9.0 MB. Its e-mail stays under 10 MB, the default limit of Postfix and
 * Exchange, and the transaction that claims its pages stays under Firestore's 10 MiB.
 */
export const MAX_SCAN_PAGE_BYTES = 330_000;
