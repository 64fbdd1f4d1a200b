import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

export const BIOMETRIC_ICONS = {face: ScanFace, fingerprint: FingerprintPattern};
