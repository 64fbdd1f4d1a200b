import {useNavigation} from '@react-navigation/native';

/** Returns a function that opens what an alert is about. Only an alert about e-mails has no item. */
export function useOpenAlert() {
  const navigation = useNavigation();
  return (itemId: string | null) =>
    itemId ? navigation.navigate('ItemDetail', {itemId}) : navigation.navigate('FailedEmails');
}
