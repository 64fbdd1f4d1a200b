import {useRef} from 'react';
import SignatureCanvas, {type SignatureViewRef} from 'react-native-signature-canvas';
import type {SignaturePadProps} from '@app/services/services';
import {useTheme} from '@app/theme/ThemeContext';

const CANVAS_ONLY_CSS = `
  .m-signature-pad {box-shadow: none; border: none; height: 100%; margin: 0}
  .m-signature-pad--body {border: none; inset: 0}
  .m-signature-pad--footer {display: none}
  html, body {height: 100%}`;

export function SignaturePad({onChange}: SignaturePadProps) {
  const {colors} = useTheme();
  const canvasRef = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvasRef}
      webStyle={CANVAS_ONLY_CSS}
      backgroundColor={colors.paper}
      penColor={colors.navy}
      onEnd={() => canvasRef.current?.readSignature()}
      onOK={dataUrl => onChange(dataUrl.slice(dataUrl.indexOf(',') + 1))}
    />
  );
}
