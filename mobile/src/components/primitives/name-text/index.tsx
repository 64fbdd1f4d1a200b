import {useState, type ReactNode} from 'react';
import {AppText, type AppTextProps} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {fitFontSize} from '@app/theme/fitWords';
import {space, typeScale} from '@app/theme/tokens';
import {useFontScale} from '@app/theme/useFontScale';

interface NameTextProps extends Omit<AppTextProps, 'style'> {
  children: string;
  /** Follows the name, on the same line when it fits. */
  suffix?: ReactNode;
}

/** A bold name that shrinks before one of its words would break. Its parent must stretch it, as a column does. */
export function NameText({children: name, suffix, variant = 'body', ...props}: NameTextProps) {
  const [width, setWidth] = useState(Infinity);
  const {fontSize, lineHeight} = typeScale[variant];
  const fittedSize = fitFontSize(name, fontSize, useFontScale(), width);
  return (
    <Row
      wrap
      align="baseline"
      style={{columnGap: space.xxs}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <AppText
        weight="bold"
        {...props}
        style={{fontSize: fittedSize, lineHeight: (lineHeight * fittedSize) / fontSize}}
      >
        {name}
      </AppText>
      {suffix}
    </Row>
  );
}
