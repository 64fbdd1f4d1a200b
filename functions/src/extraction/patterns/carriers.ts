/** A label for two carriers names the postal service too, so the postal services come last. */
const CARRIER_PATTERNS: [carrier: string, pattern: RegExp][] = [
  ['UPS', /^UPS ?(GROUND|NEXT|[23]|SURE|STANDARD|SAVER|WORLD|EXP|MAIL|$)/i],
  ['FedEx', /^FED ?\w{0,2}X(?! ?OFFICE)|^ACTWGT|^[O0]RIGIN ?ID:/i],
  ['DHL', /^DHL|^EXPRESS ?WORLDWIDE|MYDHL|^\(2L\)?[A-Z]{2}/i],
  ['Amazon', /^(AMAZON ?(LOGISTICS|SHIPPING)|AMZL|TBA\d{9})/i],
  ['OnTrac', /^[O0]N ?TRAC(\b|\.?COM)/i],
  ['LaserShip', /^LASER ?SHIP/i],
  ['SpeedX', /^SPEED ?X\b/i],
  ['UniUni', /^UNI ?UNI\b/i],
  ['GOFO', /^G[O0]F[O0](\b|EXPRESS)/i],
  ['Veho', /^VEHO$/i],
  ['Spee-Dee', /^SPEE-?DEE/i],
  ['GLS', /^GLS\b|GLS ?TRACK|GLS-(GROUP|US|PAKETE)/i],
  ['DPD', /(^|WWW\.)DPD\b/i],
  ['Evri', /^EVRI\b/i],
  ['Hermes', /^HERMES\b/i],
  ['Yodel', /^YODEL$/i],
  ['TNT', /^TNT( ?EXPRESS)?$/i],
  ['Aramex', /^ARAMEX/i],
  ['Purolator', /^PUROLATOR/i],
  ['Canpar', /^CANPAR/i],
  ['Intelcom', /^INTELCOM|^DRAGONFLY ?(SHIPPING|EXPRESS)/i],
  ['Parcelforce', /^PARCEL ?FORCE/i],
  ['Royal Mail', /ROYAL ?MAIL/i],
  ['Canada Post', /CANADA ?POST|POSTES ?CANADA|^COLIS ?ACC|^XPRESSPOST/i],
  ['Australia Post', /AUSTRALIA ?POST|AUSPOST|^EPARCEL|^AP ?ARTICLE ?ID/i],
  ['PostNord', /^POSTNORD/i],
  ['PostNL', /^POST ?NL/i],
  ['La Poste', /COLISSIMO|^LA ?POSTE\b|LETTRE ?SUIVIE/i],
  ['Deutsche Post', /^DEUTSCHE ?POST/i],
  ['USPS', /^USPS.{0,2}(TRACK|PRIORITY|GROUND|FIRST|PARCEL|MEDIA|RETAIL|SIGN|CERT)|^PRIORITY ?MAIL/i],
];

/** Matches a line from its start to the end of a caption that announces a tracking number. */
export const TRACKING_CAPTION =
  /^.*?(TRACKING|TRK|WAYBILL|AWB|PARCEL|SHIPMENT|CONSIGNMENT|ARTICLE ?ID|SENDUNGS|IDENTCODE|SUIVI|DE ?COLIS|KOLLI|PAKET ?(?=N)|DE ?ENV[IÍ]O|SPEDIZIONE|PRZESY[LŁ]KI|PACZKI|TRACK ?& ?TRACE|PUROLATOR ?PIN) ?-?(NUMBER|NUMMER|N[OR]\b|ID\b)?[ #:.]*/i;

/** Matches a line that holds a reference, a product code, a routing code or a phone number. */
export const OTHER_NUMBER_CAPTION =
  /^(REF|INV|ORDER|P\.?O\b|TEL|PH[ O:.]|CAD|ACC|RMA|CUST|ITEM|SKU|UPC|EAN|GTIN|ISBN|ASIN|PART\b|MODEL|SERIAL|S\/N|P\/N|LOT\b|ROUT(E|ING)|SORT|LEITCODE)|^\(?\d{3}\)? ?\d{3}-\d{4}/i;

/** Returns the carrier whose name, service or own wording one of `lines` has. */
export function findNamedCarrier(lines: {text: string}[]): string | undefined {
  return CARRIER_PATTERNS.find(([, pattern]) => lines.some(({text}) => pattern.test(text)))?.[0];
}

/** Amazon's own network carries only Amazon's orders, and its labels often have no return address. */
export const hasReturnAddress = (carrier: string | undefined) => carrier !== 'Amazon';
