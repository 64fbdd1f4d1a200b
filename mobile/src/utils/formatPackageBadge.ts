import {i18n} from '@app/i18n';
import {joinParts} from './format';

/** "Number 418 · Shelf A3": what a screen reader says for a package's badge. */
export function formatPackageBadge(packageNumber: number | null, shelf: string | null): string {
  return joinParts(
    packageNumber !== null && i18n.t('common.packageNumber', {number: packageNumber}),
    shelf && i18n.t('common.shelfName', {shelf}),
  );
}
