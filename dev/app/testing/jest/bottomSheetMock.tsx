import {Portal} from '@gorhom/portal';
import {useImperativeHandle, useState, type PropsWithChildren, type Ref} from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetBackdrop,
} from 'react-native';
export {PortalProvider as BottomSheetModalProvider} from '@gorhom/portal';

/** Unlike the library's own mock, this one shows its content only while it is presented, and in a portal. */
export function BottomSheetModal({ref, children}: PropsWithChildren<{ref: Ref<object>}>) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({present: () => setIsPresented(true), dismiss: () => setIsPresented(false)}));
  return isPresented ? <Portal>{children}</Portal> : null;
}
