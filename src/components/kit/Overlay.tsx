import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '@/theme';

import { ToastHost } from './Toast';

interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  style: ViewStyle;
  children: ReactNode;
}

/** The dimmed layer under a dialog or sheet. A tap on it, Back or Escape closes it. */
export function Overlay({ visible, title, onClose, style, children }: OverlayProps) {
  const { scrim } = usePalette();
  // Unmounted when closed, so that a fading layer never swallows the next tap.
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, style]}>{children}</View>
      </KeyboardAvoidingView>
      <ToastHost isInOverlay />
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
