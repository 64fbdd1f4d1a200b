import {expect, test} from 'vitest';
import {z} from 'zod';
import {CALLABLE_HANDLERS} from '@postnook/functions/features';

/** True for an anchored pattern without `*`, `+` or `{n,}` outside its escapes and character classes. */
function isBoundedPattern(pattern = '') {
  return /^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(pattern.replace(/\\.|\[[^\]]*\]/g, ''));
}

function findUnlimitedPaths(schema, path) {
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (alternatives) return alternatives.flatMap(alternative => findUnlimitedPaths(alternative, path));
  if (schema.enum || 'const' in schema) return [];
  if (Array.isArray(schema.type)) return schema.type.flatMap(type => findUnlimitedPaths({...schema, type}, path));

  switch (schema.type) {
    case 'string':
      return 'maxLength' in schema || isBoundedPattern(schema.pattern) ? [] : [path];
    case 'array':
      return [...('maxItems' in schema ? [] : [path]), ...findUnlimitedPaths(schema.items, `${path}[]`)];
    case 'object': {
      const properties = Object.entries(schema.properties ?? {});
      if (schema.additionalProperties) {
        if (!schema.propertyNames?.enum) return [path];
        properties.push(['*', schema.additionalProperties]);
      }
      return properties.flatMap(([name, property]) => findUnlimitedPaths(property, `${path}.${name}`));
    }
    default:
      return ['number', 'integer', 'boolean', 'null'].includes(schema.type) ? [] : [path];
  }
}

/** Returns the path of each string, list or map that `requestSchema` accepts at any size. */
function findUnlimitedFields(requestSchema) {
  return findUnlimitedPaths(z.toJSONSchema(requestSchema, {io: 'input'}), 'request');
}

test.each(CALLABLE_HANDLERS.map(({contract}) => contract))('$name limits every string and list', ({request}) => {
  expect(findUnlimitedFields(request)).toEqual([]);
});

test.each([
  ['a string', z.string().nullable(), 'request.field'],
  ['a string with an open pattern', z.string().regex(/^[a-z]+$/), 'request.field'],
  ['a string with an unanchored pattern', z.string().regex(/^\d{6}/), 'request.field'],
  ['a list', z.array(z.number()), 'request.field'],
  ["a list's strings", z.array(z.string()).max(5), 'request.field[]'],
  ['a map', z.record(z.string().max(5), z.number()), 'request.field'],
  ['an unchecked value', z.unknown(), 'request.field'],
  ['a string in a union', z.union([z.number(), z.object({text: z.string()})]), 'request.field.text'],
])('the check reports %s without a limit', (_description, field, expectedPath) => {
  expect(findUnlimitedFields(z.object({field}))).toEqual([expectedPath]);
});
