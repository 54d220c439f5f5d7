import type { ColorRole } from '@/theme';

import { AppText, Icon, Row, type Glyph } from '../kit';

interface FactProps {
  icon: Glyph;
  text: string;
  /** The icon's. Quiet unless the fact is good news or needs attention. */
  tone?: ColorRole;
  testID?: string;
}

/** One short line after a small icon. */
export function Fact({ icon, text, tone = 'soft', testID }: FactProps) {
  return (
    <Row testID={testID} style={{ maxWidth: '100%' }}>
      <Icon glyph={icon} size={18} tone={tone} />
      <AppText variant="small">{text}</AppText>
    </Row>
  );
}
