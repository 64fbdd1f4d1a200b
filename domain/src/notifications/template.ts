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

export function formatPackageCount(count: number, adjective?: string): string {
  return [count, adjective, count === 1 ? 'package' : 'packages'].filter(part => part !== undefined).join(' ');
}

export function getTemplateValues(recipientName: string, itemCount: number, organisationName: string): TemplateValues {
  return {
    firstName: getFirstName(recipientName),
    name: recipientName,
    packages: formatPackageCount(itemCount),
    organisation: organisationName,
  };
}
