import type * as Phone from './serverAddress';

/** The server that serves the page is the only one that its content security policy lets it call. */
export const defaultServerAddress: typeof Phone.defaultServerAddress = window.location.origin;

export const canChooseServer: typeof Phone.canChooseServer = false;
