import sharp from 'sharp';

const SENTENCE = 'Your policy 4471-0936 renews on 14 March, and the premium of $1,284.60 is due by then. Keep this';

/** Returns a JPEG like the app's photo of an A4 letter on a desk, with 10-point text, 7-point small print and noise. */
export async function drawLetterPage(pageNumber: number): Promise<Buffer> {
  const drawLines = (count: number, top: number, size: number) =>
    Array.from({length: count}, (_, index) => {
      return `<text x="60" y="${top + index * size * 1.5}" font-size="${size}">${SENTENCE}</text>`;
    }).join('');
  // The sheet's units are points.
  const svg = `<svg width="1200" height="1600" font-family="sans-serif" fill="#222">
    <rect width="1200" height="1600" fill="#6B5643"/>
    <g transform="translate(90 60) rotate(1) scale(1.75)">
      <rect width="595" height="842" fill="#EFEDE6"/>
      <text x="60" y="90" font-size="26" font-weight="bold">Alder Mutual, page ${pageNumber}</text>
      ${drawLines(34, 140, 10)}${drawLines(8, 700, 7)}
    </g>
  </svg>`;
  const noise = {type: 'gaussian', mean: 128, sigma: 10} as const;
  const create = {width: 1200, height: 1600, channels: 3, background: 'black', noise} as const;
  return sharp(Buffer.from(svg))
    .composite([{input: {create}, blend: 'hard-light'}])
    .jpeg({quality: 90})
    .toBuffer();
}
