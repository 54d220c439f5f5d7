import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, TOUCH_TARGET, usePalette, type ColorRole } from '@/theme';

import { AppText } from './AppText';
import { disc, Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'tint', ink: 'link' },
  plain: { ground: null, ink: 'link' },
  danger: { ground: 'wrongTint', ink: 'wrong' },
} as const satisfies Record<string, { ground: ColorRole | null; ink: ColorRole }>;

interface PressProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

interface ButtonProps extends PressProps {
  variant?: keyof typeof LOOKS;
  icon?: Glyph;
  trailingIcon?: Glyph;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  busy = false,
  spokenLabel,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const colors = usePalette();
  const { ground, ink } = LOOKS[variant];
  return (
    <Touchable
      {...rest}
      aria-label={spokenLabel}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      pressedStyle={ground ? styles.pressed : undefined}
      style={[
        styles.button,
        ground && { backgroundColor: colors[ground] },
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} size={20} tone={ink} />
      )}
      <AppText variant="label" tone={ink} centered>
        {label}
      </AppText>
      {trailingIcon && <Icon glyph={trailingIcon} size={20} tone={ink} />}
    </Touchable>
  );
}

interface IconButtonProps extends PressProps {
  icon: Glyph;
  tone?: ColorRole;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, tone = 'ink', style, ...rest }: IconButtonProps) {
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[disc(TOUCH_TARGET), rest.disabled && styles.disabled, style]}
    >
      <Icon glyph={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
});
