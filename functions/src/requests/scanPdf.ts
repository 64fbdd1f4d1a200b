import {PDFDocument, PageSizes} from '@cantoo/pdf-lib';

/** Returns a PDF with one page for each of `jpegs`, whose bytes it embeds unchanged. A page's long edge is A4's. */
export async function createScanPdf(jpegs: Buffer[], title: string): Promise<Buffer> {
  const [, longEdgePoints] = PageSizes.A4;
  const document = await PDFDocument.create();
  document.setTitle(title);
  for (const jpeg of jpegs) {
    const image = await document.embedJpg(jpeg);
    const size = image.scaleToFit(longEdgePoints, longEdgePoints);
    document.addPage([size.width, size.height]).drawImage(image, size);
  }
  return Buffer.from(await document.save());
}
