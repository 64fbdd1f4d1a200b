import type {BarcodeType} from 'expo-camera';

/** The symbologies that carriers print tracking numbers in. */
export const LABEL_BARCODE_TYPES: BarcodeType[] = ['code128', 'code39', 'itf14', 'datamatrix', 'pdf417', 'aztec', 'qr'];

/** The symbologies of student and employee cards, and of a pickup code. */
export const ID_CARD_BARCODE_TYPES: BarcodeType[] = ['qr', 'code128', 'code39', 'code93', 'codabar', 'pdf417', 'aztec'];
