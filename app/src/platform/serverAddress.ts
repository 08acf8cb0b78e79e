import Constants from 'expo-constants';

/** The address that the app was built for, or '' when it was built for none. */
export const defaultServerAddress: string = Constants.expoConfig?.extra?.serverAddress ?? '';

export const canChooseServer: boolean = true;
