/** Writes `trackingNumber` in groups of four, counted from its end: staff search and compare by the last four. */
export function groupTrackingNumber(trackingNumber: string): string {
  return trackingNumber.replace(/\s/g, '').replace(/.(?=(.{4})+$)/gu, '$& ');
}
