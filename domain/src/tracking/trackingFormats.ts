import {
  verifyDeutschePost,
  verifyFedExExpress,
  verifyGs1,
  verifyIso7064,
  verifyLuhn,
  verifyModulo7,
  verifyS10,
  verifyUps,
} from './checkDigits';

/** How unlikely it is that another number on a label fits a format by chance. */
export const SPECIFICITY = {
  /** Fits so many order and sorting numbers that it counts only when the label names the carrier. */
  needsCarrierHint: 0,
  /** Plain digits: one unrelated number in ten passes the check digit. */
  low: 1,
  medium: 2,
  high: 3,
} as const;

export interface TrackingFormat {
  /** `null` for a postal operator that has no entry of its own. */
  carrier: string | null;
  /** The first group, where there is one, is the tracking number inside a longer barcode payload. */
  pattern: RegExp;
  specificity: number;
  verifyCheckDigit?: (trackingNumber: string, payload: string) => boolean;
}

const {needsCarrierHint, low, medium, high} = SPECIFICITY;

const POSTAL_OPERATORS = {
  AU: 'Australia Post',
  CA: 'Canada Post',
  CH: 'Swiss Post',
  CN: 'China Post',
  DE: 'Deutsche Post',
  ES: 'Correos',
  FR: 'La Poste',
  GB: 'Royal Mail',
  HK: 'Hongkong Post',
  IE: 'An Post',
  IN: 'India Post',
  IT: 'Poste Italiane',
  JP: 'Japan Post',
  KR: 'Korea Post',
  NL: 'PostNL',
  NZ: 'NZ Post',
  SG: 'Singapore Post',
  US: 'USPS',
};

function defineFormat(
  carrier: string | null,
  pattern: RegExp,
  specificity: number,
  verifyCheckDigit?: TrackingFormat['verifyCheckDigit'],
): TrackingFormat {
  return {carrier, pattern, specificity, verifyCheckDigit};
}

/** Of two formats that fit equally well, the earlier one is used. */
export const TRACKING_FORMATS: TrackingFormat[] = [
  defineFormat('UPS', /^1Z[A-Z\d]{15}\d$/, high, number => verifyUps(number.slice(2))),
  defineFormat('UPS', /^[AHJKTV]\d{10}$/, low, number => verifyUps(number.slice(1))),

  // A USPS barcode starts with 420 and the ZIP code, which has 5 or 9 digits.
  defineFormat('USPS', /^(?:420\d{5})?(9[1-5]\d{20}(?:\d{4}){0,2})$/, high, verifyGs1),
  defineFormat('USPS', /^420\d{9}(9[1-5]\d{20})$/, high, verifyGs1),
  // Twenty digits that start with 00 are a GS1 container code.
  defineFormat('USPS', /^(?:420\d{5}(?:\d{4})?)?((?!00)\d{20})$/, low, number =>
    [number, `91${number}`].some(verifyGs1),
  ),

  defineFormat('FedEx', /^(?!420)\d{20}00(\d{12})$/, high, verifyFedExExpress),
  defineFormat('FedEx', /^96\d{5}(\d{15})$/, high, verifyGs1),
  defineFormat('FedEx', /^3\d{15}(\d{12})\d{4}$/, medium, verifyFedExExpress),
  defineFormat('FedEx', /^\d{12}$/, low, verifyFedExExpress),
  defineFormat('FedEx', /^\d{15}$/, low, verifyGs1),
  defineFormat('FedEx', /^\d{18}$/, needsCarrierHint, number => verifyGs1(number.slice(2))),

  defineFormat('Amazon', /^TB[ACM]\d{12}$/, high),
  defineFormat('Amazon', /^(?:DE|ES|FR|IT|UK)\d{10}$/, medium),
  defineFormat('Amazon', /^[ACF]\d{10}$/, needsCarrierHint),

  defineFormat('DHL', /^\d{10,11}$/, low, verifyModulo7),
  defineFormat('DHL', /^GM\d[A-Z\d]{15,19}$/, medium),
  defineFormat('Yodel', /^J?JD0002\d{12}$/, medium),
  defineFormat('DHL', /^00340434\d{12}$/, medium, verifyGs1),
  // A piece id, printed beside the waybill number that customers track with.
  defineFormat('DHL', /^J(?:J?D|VGL)\d{9,20}$/, low),
  defineFormat('DHL', /^\d{14}$/, needsCarrierHint),
  defineFormat('DHL', /^\d{12}$/, needsCarrierHint, verifyDeutschePost),
  defineFormat('Deutsche Post', /^\d{12}$/, needsCarrierHint, verifyDeutschePost),
  defineFormat('Deutsche Post', /^A[\dA-F]{19}$/, needsCarrierHint),

  // OnTrac's check digit counts the leading C as 4 and D as 5, as UPS's does.
  defineFormat('OnTrac', /^[CD]\d{14}$/, high, verifyUps),
  defineFormat('LaserShip', /^1LS(?:7[12]\d{10,13}|CX[A-Z\d]{10})$/, high),
  defineFormat('LaserShip', /^L[AEHINX][1-3]\d{7}$/, medium),
  // OnTrac took over LaserShip's numbers, and has extended them.
  defineFormat('OnTrac', /^1LS[A-Z\d]{12,18}$/, high),
  defineFormat('OnTrac', /^(?:L[AEHINX][1-3]\d{7}|(?:LS|BN)\d{8,14})$/, medium),

  ...Object.entries(POSTAL_OPERATORS).map(([countryCode, carrier]) =>
    defineFormat(carrier, new RegExp(`^[A-Z]{2}\\d{9}${countryCode}$`), high, verifyS10),
  ),
  // No country code starts with X.
  defineFormat(null, /^[A-Z]{2}\d{9}[A-WYZ][A-Z]$/, high, verifyS10),

  // The barcode holds a service character and the postal code, which may have its letters first, before the number.
  defineFormat('Canada Post', /^[A-Z\d](?:(?:[A-Z]\d){3}|[A-Z]{3}\d{3})(\d{16})\d{5}$/, high, verifyGs1),
  defineFormat('Canada Post', /^\d{16}$/, low, verifyGs1),
  defineFormat('Purolator', /^[0-5]\d{11}$/, low, verifyLuhn),
  defineFormat('Purolator', /^(?!TB[ACM])[A-Z]{3}\d{9}$/, needsCarrierHint),
  defineFormat('Canpar', /^[CDKLSUXZ]\d{21}$/, medium),

  // DPD prints the postcode, number, service, country and a check character; its barcode omits the last.
  defineFormat('DPD', /^[A-Z\d]{7}(\d{14})\d{6}[A-Z\d]$/, medium, (_number, payload) => verifyIso7064(payload)),
  defineFormat('DPD', /^(\d{14})[A-Z\d]$/, low, (_number, payload) => verifyIso7064(payload)),
  defineFormat('DPD', /^[A-Z\d]{7}(\d{14})\d{6}$/, needsCarrierHint),
  defineFormat('DPD', /^\d{14}$/, needsCarrierHint),

  defineFormat('Evri', /^[HT]\d(?!\d{4})[A-Z\d]{4}\d{10}$/, medium),
  defineFormat('Evri', /^[A-Z\d]{6}\d{10}$/, needsCarrierHint),
  defineFormat('Hermes', /^\d{14}$/, needsCarrierHint, verifyGs1),
  defineFormat('PostNL', /^(?=.{13,15}$)[23]S[A-Z]{1,4}\d{6,}$/, medium),
  // A product code, such as 6A for Colissimo, which the check digit does not cover.
  defineFormat('La Poste', /^\d[A-Z]\d{11}$/, medium, number => verifyGs1(number.slice(2))),
  defineFormat('GLS', /^\d{11,12}$/, needsCarrierHint),
  // The barcode starts with Australia Post's GTIN; the matrix one adds the postcode and a timestamp.
  defineFormat('Australia Post', /^019931265099999891([A-Z\d]{18,23}?)(?:420\d{4}(?:92\d{8})?)?(?:8008\d{12})?$/, high),
  defineFormat('Australia Post', /^(?=.{0,4}[A-Z])[A-Z\d]{3,5}\d{18}$/, needsCarrierHint),
  defineFormat('Intelcom', /^INTLCM[A-Z]?\d{8,12}$/, high),

  defineFormat('GOFO', /^GF(?:US\d{14}|\d{13})$/, high),
  defineFormat('SpeedX', /^SPX[A-Z]{2,3}\d{12,18}$/, high),
  defineFormat('UniUni', /^UUS[A-Z\d]{13,23}$/, medium),
  defineFormat('Spee-Dee', /^SP\d{18}$/, medium),
  defineFormat('YunExpress', /^YT\d{16}$/, medium),
  defineFormat('Landmark Global', /^LTN\d{8}N1$/, high),
  defineFormat('Old Dominion', /^(?:77[78]|072|780|80\d)\d{8}$/, low, verifyLuhn),
];
