import {screen, userEvent} from '@testing-library/react-native';
import {fillIn} from './launchApp';

/** Fills in the sign-in form, where a tab and a field are both labelled "Password". */
export async function fillInCredentials(email: string, password: string): Promise<void> {
  await fillIn('Work e-mail', email);
  const tab = screen.getByRole('tab', {name: 'Password'});
  const field = screen.getAllByLabelText('Password').find(element => element !== tab);
  if (!field) throw new Error('The sign-in form has no field labelled "Password"');
  await userEvent.paste(field, password);
}
