import { createContext } from 'react';

/** Set while a customer may still be holding the phone. Calling it says that they no longer are. */
export const HandedOver = createContext<(() => void) | null>(null);
