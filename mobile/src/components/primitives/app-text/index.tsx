import {Text, type TextProps} from 'react-native';
import {useTheme} from '@app/theme/ThemeContext';
import type {ColorName, Tone} from '@app/theme/themes';
import {MAX_FONT_SCALE, fontFamily, typeScale, type FontWeight, type TextVariant} from '@app/theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to bold for titles and larger, and to regular below. */
  weight?: FontWeight;
  color?: ColorName;
  /** Uses the tone's text colour, for text on that tone's fill. */
  tone?: Tone;
  align?: 'center' | 'right';
}

const BOLD_VARIANTS: TextVariant[] = ['title', 'heading', 'display'];

export function AppText({variant = 'body', weight, color = 'text', tone, align, style, ...props}: AppTextProps) {
  const {colors, tones} = useTheme();
  const textStyle = {
    ...typeScale[variant],
    fontFamily: fontFamily[weight ?? (BOLD_VARIANTS.includes(variant) ? 'bold' : 'regular')],
    color: tone ? tones[tone].text : colors[color],
    textAlign: align,
    flexShrink: 1,
  };
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...props} />;
}
