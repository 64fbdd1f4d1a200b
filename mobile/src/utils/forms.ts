/**
 * The `resetOptions` of a form whose `values` come from a live document. A colleague's change then reaches every field
 * that the user has not edited, so that only the user's own edits differ from the document.
 */
export const KEEP_USER_EDITS = {keepDirtyValues: true, keepErrors: true, keepTouched: true, keepIsSubmitted: true};

/** Returns the fields of `edited` whose JSON value differs in `stored`. */
export function pickChangedFields<Fields extends object>(edited: Fields, stored: NoInfer<Fields>): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in edited) {
    if (JSON.stringify(edited[name]) !== JSON.stringify(stored[name])) changes[name] = edited[name];
  }
  return changes;
}
