import { useLargeText } from '@/theme';

import { AppText, Column, Meter, Row } from '../kit';

interface BarRowProps {
  name: string;
  value: string;
  /** From 0 to 1. */
  share: number;
}

/** A name and its figure, over a bar. */
export function BarRow({ name, value, share }: BarRowProps) {
  const isLarge = useLargeText();
  return (
    <Column gap="xs" accessible>
      <Row spread gap={isLarge ? 'xs' : 'md'} wrap={isLarge}>
        <AppText variant="small">{name}</AppText>
        <AppText variant="small" bold style={{ flexShrink: 0 }}>
          {value}
        </AppText>
      </Row>
      <Meter share={share} />
    </Column>
  );
}
