import type {BarcodeType} from 'expo-camera';

/** The symbologies that carriers print tracking numbers in. */
export const LABEL_BARCODE_TYPES: BarcodeType[] = ['code128', 'code39', 'itf14', 'datamatrix', 'pdf417', 'aztec', 'qr'];
