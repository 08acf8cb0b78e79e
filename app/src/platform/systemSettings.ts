import { Linking } from 'react-native';

/** Opens the page where the app's permissions are changed. Null where no app may open it. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
