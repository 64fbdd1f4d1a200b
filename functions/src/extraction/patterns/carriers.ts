/** A label for two carriers names the postal service too, so the postal services come last. */
const CARRIER_PATTERNS: [carrier: string, pattern: RegExp][] = [
  ['UPS', /^UPS ?(GROUND|NEXT|[23]|SURE|STANDARD|SAVER|WORLD|EXP|MAIL|$)/i],
  ['FedEx', /^FED ?EX(?! ?OFFICE)/i],
  ['DHL', /^DHL|^EXPRESS ?WORLDWIDE|MYDHL/i],
  ['Amazon', /^(AMAZON ?(LOGISTICS|SHIPPING)|AMZL)/i],
  ['OnTrac', /^[O0]N ?TRAC(\b|\.?COM)/i],
  ['LaserShip', /^LASER ?SHIP/i],
  ['SpeedX', /^SPEED ?X\b/i],
  ['UniUni', /^UNI ?UNI\b/i],
  ['GOFO', /^G[O0]F[O0](\b|EXPRESS)/i],
  ['Veho', /^VEHO$/i],
  ['Spee-Dee', /^SPEE-?DEE/i],
  ['GLS', /^GLS\b|GLS ?TRACK|GLS-(GROUP|US|PAKETE)/i],
  ['DPD', /^DPD\b/i],
  ['Evri', /^EVRI\b/i],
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

/** Returns the carrier whose name or service one of `texts` states. */
export function findNamedCarrier(texts: string[]): string | undefined {
  return CARRIER_PATTERNS.find(([, pattern]) => texts.some(text => pattern.test(text)))?.[0];
}

/** Amazon's own network carries only Amazon's orders, and its labels often have no return address. */
export function hasReturnAddress(carrier: string | undefined): boolean {
  return carrier !== 'Amazon';
}
