import { View, type ViewProps } from 'react-native';

import { space } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its parent has left. */
  fill?: boolean;
}

const FILL = { flex: 1, minWidth: 0 };

export function Column({
  gap,
  fill,
  centered,
  style,
  ...rest
}: StackProps & { centered?: boolean }) {
  return (
    <View
      {...rest}
      style={[
        { gap: gap && space[gap] },
        fill && FILL,
        centered && { alignItems: 'center' },
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  fill,
  wrap,
  spread,
  style,
  ...rest
}: StackProps & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      {...rest}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: space[gap] },
        fill && FILL,
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
