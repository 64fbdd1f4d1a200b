/** Matches a line from its start to the end of a caption that announces a tracking number. */
export const TRACKING_CAPTION =
  /^.*?(TRACKING|TRK|WAYBILL|AWB|PARCEL|SHIPMENT|CONSIGNMENT|ARTICLE ?ID|SENDUNGS|IDENTCODE|SUIVI|DE ?COLIS|KOLLI) ?-?(NUMBER|NUMMER|N[OR]\b|ID\b)?[ #:.]*/i;

/** Matches a line that holds a reference, a product code, a routing code or a phone number. */
export const OTHER_NUMBER_CAPTION =
  /^(REF|INV|ORDER|P\.?O\b|TEL|PH[ O:.]|CAD|ACC|RMA|CUST|ITEM|SKU|UPC|EAN|GTIN|ISBN|ASIN|PART\b|MODEL|SERIAL|S\/N|P\/N|LOT\b|ROUT(E|ING)|SORT|LEITCODE)|^\(?\d{3}\)? ?\d{3}-\d{4}/i;
