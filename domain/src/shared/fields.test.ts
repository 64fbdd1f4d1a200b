import {describe, expect, test} from 'vitest';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH, createOptionalTextSchema, createRequiredTextSchema} from './fields';

describe.each([
  ['a required', createRequiredTextSchema],
  ['an optional', createOptionalTextSchema],
])('%s text field', (_description, createSchema) => {
  test.each(['𠮷田 太郎', 'Zoë O’Keefe', 'علی‌رضا', '👩‍👩‍👧'])('accepts the name %s', name => {
    expect(createSchema(MAX_NAME_LENGTH).parse(name)).toBe(name);
  });

  test.each([
    ['a lone high surrogate', 'Ana \ud842'],
    ['a lone low surrogate', '\udfb7 Ana'],
    ['a null character', 'Ana\u0000Ruiz'],
    ['an escape character', 'Ana\u001b[0m'],
    ['a C1 control character', 'Ana\u0085Ruiz'],
  ])('rejects %s', (_name, text) => {
    expect(createSchema(MAX_NOTES_LENGTH).safeParse(text).error.issues).toMatchObject([
      {message: 'This has a hidden or broken character. Type it again.'},
    ]);
  });

  test('rejects a line break in a name', () => {
    expect(createSchema(MAX_NAME_LENGTH).safeParse('Ana\nRuiz').success).toBe(false);
  });

  test('accepts tabs and line breaks in a note', () => {
    expect(createSchema(MAX_NOTES_LENGTH).parse('Fragile\r\n\tTop shelf')).toBe('Fragile\r\n\tTop shelf');
  });
});
