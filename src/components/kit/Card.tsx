import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'testID' | 'aria-label'> {
  /** Makes the whole card one button, so it should then hold no other. */
  onPress?: () => void;
  /** No padding, for a card of ListRows. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...rest }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

interface SectionCardProps {
  icon: Glyph;
  title: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function SectionCard({ icon, title, aside, children, testID }: SectionCardProps) {
  return (
    <Card testID={testID}>
      <Row>
        <Icon glyph={icon} />
        <AppText variant="label" level={2} style={{ flex: 1 }}>
          {title}
        </AppText>
        {aside}
      </Row>
      {children}
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.lg },
  padded: { padding: space.md, gap: space.gap },
  flush: { padding: space.xs },
  divider: { height: 1, backgroundColor: colors.line },
}));
