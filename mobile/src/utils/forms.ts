/** Returns the fields of `edited` whose JSON value differs in `stored`. */
export function pickChangedFields<Fields extends object>(edited: Fields, stored: NoInfer<Fields>): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in edited) {
    if (JSON.stringify(edited[name]) !== JSON.stringify(stored[name])) changes[name] = edited[name];
  }
  return changes;
}
