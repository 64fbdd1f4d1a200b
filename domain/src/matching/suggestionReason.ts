import {normalizeBusinessName} from './businessName';
import {isInitial, joinWords, parsePersonName} from './personName';
import {listPersonNames, type NamedRecipient} from './recipientNames';

export type SuggestionReason = 'same_name' | 'same_surname' | 'same_given_name' | 'same_business' | 'similar_name';

interface LabelNames {
  personName: string | null;
  businessName: string | null;
}

/** Returns the strongest thing that the label's names share with a suggested `recipient`. */
export function getSuggestionReason(label: LabelNames, recipient: NamedRecipient): SuggestionReason {
  const labelWords = parsePersonName(label.personName ?? '').words;
  const names = listPersonNames(recipient).map(name => parsePersonName(name).words);

  function sharesWordAt(index: number): boolean {
    const text = labelWords.at(index)?.text;
    return text !== undefined && !isInitial(text) && names.some(words => words.at(index)?.text === text);
  }

  if (labelWords.length > 0 && names.some(words => joinWords(words) === joinWords(labelWords))) return 'same_name';
  if (sharesWordAt(-1)) return 'same_surname';
  if (sharesWordAt(0)) return 'same_given_name';

  const business = normalizeBusinessName(recipient.businessName);
  const labelBusinesses = [label.businessName, label.personName].map(name => normalizeBusinessName(name));
  return business !== '' && labelBusinesses.includes(business) ? 'same_business' : 'similar_name';
}
