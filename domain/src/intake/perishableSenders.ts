import type {Item} from '../items/item';
import {splitWords} from '../text/normalize';

/** Grocers and meal kits whose parcels are nearly always chilled. A general retailer that also sells food is not one. */
const PERISHABLE_SENDERS = [
  'Abel & Cole',
  'Amazon Fresh',
  'Blue Apron',
  'ButcherBox',
  'Chefs Plate',
  'CookUnity',
  'Crowd Cow',
  'Daily Harvest',
  'Dinnerly',
  'EveryPlate',
  'Factor 75',
  'Factor Meals',
  'FreshDirect',
  'Goldbelly',
  'Goodfood',
  'Gousto',
  'Green Chef',
  'HelloFresh',
  'Home Chef',
  'Hungryroot',
  'Imperfect Foods',
  'Instacart',
  'Marley Spoon',
  'Mindful Chef',
  'Misfits Market',
  'Ocado',
  'Omaha Steaks',
  'Purple Carrot',
  'Riverford',
  'Sunbasket',
  'Whole Foods',
  'Wild Fork',
];
/** Names that are ordinary words, and so count only as the whole name. */
const WHOLE_NAME_SENDERS = ['Factor', 'Weee'];

const joinWords = (text: string) => splitWords(text).join('');

/** Returns each run of consecutive words without its spaces, so that "Hello Fresh Inc" contains "hellofresh". */
function listWordRuns(text: string): string[] {
  const words = splitWords(text);
  return words.flatMap((_first, start) =>
    words.slice(start).map((_last, index) => words.slice(start, start + index + 1).join('')),
  );
}

/** Returns the grocer or meal kit that sent the item, in its usual spelling. */
export function findPerishableSender({retailer, senderName}: Pick<Item, 'retailer' | 'senderName'>) {
  const names = [retailer, senderName].filter(name => name !== null);
  const wordRuns = new Set(names.flatMap(listWordRuns));
  return (
    PERISHABLE_SENDERS.find(sender => wordRuns.has(joinWords(sender))) ??
    WHOLE_NAME_SENDERS.find(sender => names.some(name => joinWords(name) === joinWords(sender)))
  );
}
