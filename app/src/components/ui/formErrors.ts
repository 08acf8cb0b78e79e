import { createContext } from 'react';
import type { View } from 'react-native';

/** The errors that are showing inside a `FormScroll`. */
export const ShownErrors = createContext<Set<Pick<View, 'measureLayout'>> | null>(null);

const listeners = new Set<() => void>();

/** Hears of each press of a form's main button, once the errors that it found have been drawn. */
export function onSubmitted(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function announceSubmitted(): void {
  requestAnimationFrame(() => listeners.forEach((listener) => listener()));
}
