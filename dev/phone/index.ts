import Constants from 'expo-constants';
import {createDeviceServices} from '@app/device/createDeviceServices';
import {registerApp} from '@app/registerApp';
import {EMULATOR_FIREBASE_OPTIONS, connectToEmulators} from '../app/emulatorClient';
import {createToastAlerts} from '../app/toastAlerts';
import {LOOPBACK_HOST, PRIVACY_POLICY_URL} from '../config';

const services = createDeviceServices({firebase: EMULATOR_FIREBASE_OPTIONS, privacyPolicyUrl: PRIVACY_POLICY_URL});

// The emulators run on the computer that serves this bundle.
connectToEmulators(services.firebase, Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST);

registerApp({...services, localAlerts: createToastAlerts()});
