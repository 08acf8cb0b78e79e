import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '@/theme';
import { Toast, type ToastContent } from './Toast';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

const Show = createContext<Dispatch<SetStateAction<ToastContent | null>> | null>(null);

/**
 * Toasts float just above a screen's own buttons, so that a thumb can reach Undo.
 * They keep to the left, since amounts are on the right.
 */
export function ToastProvider({ children }: { children: ReactNode }) {
  const { size, space } = useTheme();
  // Larger text makes the buttons taller, and stacks them.
  const buttons = (2 * size.touch + space.xxl) * Math.max(1, useWindowDimensions().fontScale);
  const bottom = useSafeAreaInsets().bottom + size.tabBar + buttons;
  const styles = useStyles();
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Show value={setToast}>
      {children}
      <View role="status" aria-live="polite" style={[styles.area, { bottom }]}>
        {toast && (
          <View style={styles.column}>
            <Toast {...toast} onDone={() => setToast(null)} />
          </View>
        )}
      </View>
    </Show>
  );
}

/** A new toast replaces the last. An open sheet covers it, so a form shows its errors itself. */
export function useToast() {
  const show = useContext(Show);
  if (!show) throw new Error('useToast needs a ToastProvider above it');
  return show;
}

/**
 * Goes inside each screen. No toast follows the user into a new screen, which may be another job's
 * or be turned to the customer. One may report on a screen that has closed, but not offer to undo.
 */
export function ToastBoundary() {
  const show = useToast();
  useEffect(() => {
    show(null);
    return () => show((toast) => (toast?.action ? null : toast));
  }, [show]);
  return null;
}

const useStyles = createStyles(({ size, space }) => ({
  column: {
    width: '100%',
    maxWidth: size.column - 2 * space.gutter,
    alignItems: 'flex-start',
    paddingRight: 2 * size.touch + space.gutter,
    pointerEvents: 'box-none',
  },
  area: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
}));
