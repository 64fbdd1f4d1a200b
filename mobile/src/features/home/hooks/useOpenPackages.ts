import type {StatusFilter} from '@postnook/domain/items/itemFilter';
import {useNavigation} from '@react-navigation/native';

/** Returns a function that opens the Packages tab with a status filter. */
export function useOpenPackages() {
  const navigation = useNavigation();
  return (status: StatusFilter) =>
    navigation.navigate('Tabs', {screen: 'Packages', params: {filter: {status}}}, {pop: true});
}
