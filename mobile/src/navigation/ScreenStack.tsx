import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, PropsWithChildren} from 'react';
import {SheetHost} from '@app/components/primitives/sheet/SheetHost';
import {useTheme} from '@app/theme/ThemeContext';
import type {ScreenMap} from './routes';

// `ScreenMap` has checked each screen against its own route, which a loop over all of them cannot express.
const Stack = createNativeStackNavigator();

/** A navigation stack that starts at the first of `screens`. `children` are mounted beside it, and can navigate. */
export function ScreenStack({screens, children}: PropsWithChildren<{screens: ScreenMap}>) {
  const {colors, isDark} = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer theme={{...baseTheme, colors: {...baseTheme.colors, background: colors.page}}}>
      <SheetHost>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
        {children}
      </SheetHost>
    </NavigationContainer>
  );
}
