import {i18n} from '@app/i18n';

/** Returns "Ana, Leo and 3 more" for a list that is longer than `maxCount`. */
export function formatTruncatedList(texts: string[], maxCount: number): string {
  const list = texts.slice(0, maxCount).join(', ');
  return texts.length > maxCount ? i18n.t('rosterImport.truncatedList', {list, count: texts.length - maxCount}) : list;
}
