import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { radius, space, themedStyles, useLargeText, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { Touchable } from './Touchable';

interface DialogAction {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  busy?: boolean;
}

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** The button that changes nothing. Back, Escape and a tap outside do the same. */
  closeLabel: string;
  onClose: () => void;
  action?: DialogAction;
  /** A field or a notice, under the message. */
  children?: ReactNode;
}

export function Dialog(props: DialogProps) {
  const { visible, title, message, closeLabel, onClose, action, children } = props;
  const styles = useStyles();
  const colors = usePalette();
  const isStacked = useLargeText();
  const button = [styles.button, !isStacked && styles.half];
  const actionTone = action?.isDestructive ? 'wrong' : 'link';
  return (
    <Overlay visible={visible} title={title} onClose={onClose} style={styles.centre}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          <AppText variant="heading" level={2} centered>
            {title}
          </AppText>
          {message ? (
            <AppText tone="soft" centered>
              {message}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
        <View style={!isStacked && styles.row}>
          <Touchable onPress={onClose} style={button}>
            <AppText variant="label" tone={action ? 'soft' : 'link'} centered>
              {closeLabel}
            </AppText>
          </Touchable>
          {action && (
            <Touchable
              aria-busy={action.busy}
              onPress={() => !action.busy && action.onPress()}
              style={[button, !isStacked && styles.second]}
            >
              {action.busy && <ActivityIndicator aria-hidden color={colors[actionTone]} />}
              <AppText variant="label" tone={actionTone} centered>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  centre: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    borderRadius: radius.xl,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  body: { padding: space.lg, gap: space.gap },
  row: { flexDirection: 'row' },
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
    outlineOffset: -6,
  },
  half: { flex: 1 },
  second: { borderLeftWidth: 1 },
}));
