import {useImperativeHandle, useState, type PropsWithChildren, type Ref} from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetBackdrop,
} from 'react-native';
export {Fragment as BottomSheetModalProvider} from 'react';

/** Unlike the library's own mock, this one shows its content only while it is presented. */
export function BottomSheetModal({ref, children}: PropsWithChildren<{ref: Ref<object>}>) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({present: () => setIsPresented(true), dismiss: () => setIsPresented(false)}));
  return isPresented ? children : null;
}
