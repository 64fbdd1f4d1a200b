import type {Item} from '../items/item';
import {getFirstName} from '../text/firstName';

/** The names that an organisation's template text may hold in braces, as in `Hi {firstName}`. */
export const TEMPLATE_PLACEHOLDERS = ['firstName', 'name', 'packages', 'organisation'] as const;

export type TemplatePlaceholder = (typeof TEMPLATE_PLACEHOLDERS)[number];
type TemplateValues = Record<TemplatePlaceholder, string>;

const PLACEHOLDER_PATTERN = new RegExp(`\\{(${TEMPLATE_PLACEHOLDERS.join('|')})\\}`, 'g');

/** Replaces the placeholders in one pass, so that braces inside a value stay text. Unknown names are left as typed. */
export function fillTemplate(text: string, values: TemplateValues): string {
  return text.replace(PLACEHOLDER_PATTERN, (_match, placeholder: TemplatePlaceholder) => values[placeholder]);
}

function formatCount(count: number, noun: string, adjective?: string): string {
  return [count, adjective, count === 1 ? noun : `${noun}s`].filter(part => part !== undefined).join(' ');
}

export function formatPackageCount(count: number, adjective?: string): string {
  return formatCount(count, 'package', adjective);
}

/** Returns "letter" when every item is one, and otherwise "package". */
export function getItemNoun(items: Pick<Item, 'isLetter'>[]): 'letter' | 'package' {
  return items.every(item => item.isLetter) ? 'letter' : 'package';
}

/** "2 packages and 1 letter" */
export function formatItemCount(items: Pick<Item, 'isLetter'>[], adjective?: string): string {
  return [items.filter(item => !item.isLetter), items.filter(item => item.isLetter)]
    .filter(group => group.length > 0)
    .map(group => formatCount(group.length, getItemNoun(group), adjective))
    .join(' and ');
}

/** `packages` is a count with its noun, such as "2 packages". */
export function getTemplateValues(recipientName: string, packages: string, organisationName: string): TemplateValues {
  return {
    firstName: getFirstName(recipientName),
    name: recipientName,
    packages,
    organisation: organisationName,
  };
}
