import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { radius, space, textStyle, themedStyles, usePalette } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, with its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  noteId,
  children,
}: FieldFrameProps & { noteId?: string; children: ReactNode }) {
  const styles = useStyles();
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      <AppText variant="small" bold>
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="small"
          tone={error ? 'wrong' : 'soft'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Controls inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, hint, error, leading, trailing, style, onFocus, onBlur, ...input } = props;
  const styles = useStyles();
  const colors = usePalette();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const described = (error ?? hint) && { 'aria-describedby': noteId, 'aria-invalid': !!error };
  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.soft}
          {...described}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

/** Pass `autoComplete="new-password"` where a password is being chosen. */
export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          tone="soft"
          label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
}

const { fontFamily, fontSize } = textStyle('body');

const useStyles = themedStyles((colors) => ({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    padding: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  focused: { borderWidth: 2, padding: 0, borderColor: colors.accent },
  invalid: { borderColor: colors.wrong },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.gap,
    borderRadius: radius.md,
    color: colors.ink,
    fontFamily,
    fontSize,
  },
}));
