import {searchRecipients} from '@postnook/domain/typeAhead/recipientIndex';
import {useMemo} from 'react';
import {useRecipientIndex} from '@app/hooks/useRoster';

/** The current and the archived recipients who fit `query`, by name or else by e-mail address. */
export function useRecipientList(query: string) {
  const index = useRecipientIndex();
  return useMemo(() => {
    const nameMatches = searchRecipients(index, query, {includeArchived: true});
    const matches =
      nameMatches.length > 0
        ? nameMatches
        : index.map(entry => entry.recipient).filter(({email}) => email?.includes(query.toLowerCase()));
    return {
      current: matches.filter(recipient => !recipient.archived),
      archived: matches.filter(recipient => recipient.archived),
    };
  }, [index, query]);
}
