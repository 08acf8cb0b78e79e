import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { createStyles } from '@/theme';
import { KeyboardSafe } from './KeyboardSafe';
import { withoutSecondTap } from './secondTap';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A scrim over the whole window, shown for as long as it is mounted. Overlays may be stacked, or
 * swapped in one render. iOS presents only one `Modal` at a time and silently drops a second, so
 * there the overlay is a view on the window instead.
 */
export function Overlay({ label, onClose, children }: Props) {
  const styles = useStyles();
  const content = (
    <KeyboardSafe style={styles.scrim}>
      <View style={styles.content} onAccessibilityEscape={onClose}>
        {children}
      </View>
      {/* Last, so that the browser's focus lands in the content first. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={withoutSecondTap(onClose)}
        style={StyleSheet.absoluteFill}
      />
    </KeyboardSafe>
  );
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
}));
