import {createHash} from 'node:crypto';
import sharp from 'sharp';

export interface LabelText {
  carrier: string;
  trackingNumber: string;
  senderLines: string[];
  addresseeLines: string[];
}

const WIDTH = 600;
const HEIGHT = 800;
const PARCEL_COLORS = ['#B08A5B', '#9C7648', '#C9A372', '#D9D6CF'];

function drawLines(lines: string[], x: number, firstY: number, fontSize: number): string {
  const escapeText = (text: string) => text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
  return lines
    .map(
      (line, index) =>
        `<text x="${x}" y="${firstY + index * fontSize * 1.3}" font-size="${fontSize}">${escapeText(line.toUpperCase())}</text>`,
    )
    .join('');
}

/** The bars only look like a barcode; they encode nothing. */
function drawBars(noise: Buffer): string {
  return [...noise]
    .map((byte, index) => `<rect x="${110 + index * 6}" y="520" width="${1 + (byte % 4)}" height="120"/>`)
    .join('');
}

/** Draws a label on a parcel as a JPEG, `scale` times 600 by 800 pixels. */
export function renderLabelPhoto(
  {carrier, trackingNumber, senderLines, addresseeLines}: LabelText,
  scale = 1,
): Promise<Buffer> {
  const noise = createHash('sha512').update(trackingNumber).digest();
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH * scale}" height="${HEIGHT * scale}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
      <rect width="100%" height="100%" fill="${PARCEL_COLORS[noise.readUInt8(0) % PARCEL_COLORS.length]}"/>
      <g transform="rotate(${(noise.readUInt8(1) % 9) - 4} 300 400)" font-family="Liberation Sans, Arial, sans-serif" fill="#1B1B1B">
        <rect x="70" y="70" width="460" height="660" rx="10" fill="#F4F3EF"/>
        ${drawLines(senderLines, 95, 110, 15)}
        ${drawLines(['Ship to:'], 95, 215, 17)}
        <g font-weight="bold">${drawLines(addresseeLines, 115, 255, 23)}${drawLines([carrier], 95, 445, 36)}</g>
        <path d="M70 180h460M70 395h460M70 465h460" stroke="#1B1B1B" stroke-width="3"/>
        ${drawLines([`Tracking #: ${trackingNumber}`], 95, 498, 17)}
        ${drawBars(noise)}
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 70}).toBuffer();
}
