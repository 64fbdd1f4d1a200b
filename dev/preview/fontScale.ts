import type {ReactNode, Ref} from 'react';
import {Dimensions, StyleSheet, Text, TextInput, useWindowDimensions, type TextProps} from 'react-native';

declare global {
  interface Window {
    setFontScale?: (fontScale: number) => void;
  }
}

/** The shape of react-native-web's `Text` and `TextInput`, which are `forwardRef` components. */
interface TextComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

function getScaledStyle({style, allowFontScaling = true, maxFontSizeMultiplier}: TextProps, fontScale: number) {
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
  return [style, {fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier}];
}

function applyFontScale(component: TextComponent): void {
  const {render} = component;
  component.render = function ScaledText(props, ref) {
    const {fontScale} = useWindowDimensions();
    return render({...props, style: getScaledStyle(props, fontScale)}, ref);
  };
}

/** Adds `window.setFontScale`, which stands in for a phone's text size setting. react-native-web always reports 1. */
export function installFontScale(): void {
  let currentFontScale = 1;
  // This listener is the first, so the app's listeners and `Dimensions.get` see the value that it sets.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });
  for (const component of [Text, TextInput]) applyFontScale(component as unknown as TextComponent);

  window.setFontScale = fontScale => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
