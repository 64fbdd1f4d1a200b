import type {PointerEvent} from 'react';
import type {SignaturePadProps} from '@app/services/services';

const CANVAS_SIZE = {width: 640, height: 320};

function getContextAtPointer({currentTarget: canvas, nativeEvent}: PointerEvent<HTMLCanvasElement>) {
  const x = (nativeEvent.offsetX / canvas.clientWidth) * canvas.width;
  const y = (nativeEvent.offsetY / canvas.clientHeight) * canvas.height;
  return {context: canvas.getContext('2d'), x, y};
}

/** Stands in for react-native-signature-canvas, whose WebView a browser lacks. */
export function CanvasSignaturePad({onChange}: SignaturePadProps) {
  return (
    <canvas
      {...CANVAS_SIZE}
      data-testid="signature-pad"
      style={{width: '100%', height: '100%', background: 'white', touchAction: 'none'}}
      onPointerDown={event => {
        const {context, x, y} = getContextAtPointer(event);
        context?.moveTo(x, y);
      }}
      onPointerMove={event => {
        const {context, x, y} = getContextAtPointer(event);
        if (!context || event.buttons === 0) return;
        context.lineWidth = 4;
        context.lineTo(x, y);
        context.stroke();
      }}
      onPointerUp={event => onChange(event.currentTarget.toDataURL().split(',')[1] ?? '')}
    />
  );
}
