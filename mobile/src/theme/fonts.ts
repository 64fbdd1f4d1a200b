import {Cairo_400Regular} from '@expo-google-fonts/cairo/400Regular';
import {Cairo_500Medium} from '@expo-google-fonts/cairo/500Medium';
import {Cairo_700Bold} from '@expo-google-fonts/cairo/700Bold';

export const FONT_SOURCES = {Cairo_400Regular, Cairo_500Medium, Cairo_700Bold};
