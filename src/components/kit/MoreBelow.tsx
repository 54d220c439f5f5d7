import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState } from 'react';
import { View, type ScrollViewProps } from 'react-native';

import { useTranslation } from '@/i18n';
import { column, space, themedStyles, TOUCH_TARGET } from '@/theme';

import { disc, Icon } from './Icon';
import { Touchable } from './Touchable';

/** Only padding lies this close to the end. */
const SLACK = space.xl;

/** Whether a scroll view that is given `watch` has content under its lower edge. */
export function useMoreBelow() {
  const sizes = useRef({ content: 0, frame: 0, offset: 0 });
  const [hasMore, setHasMore] = useState(false);

  function note(change: Partial<typeof sizes.current>) {
    const { content, frame, offset } = Object.assign(sizes.current, change);
    setHasMore(frame > 0 && content - frame - offset > SLACK);
  }

  const watch: ScrollViewProps = {
    scrollEventThrottle: 16,
    onContentSizeChange: (_width, content) => note({ content }),
    onLayout: ({ nativeEvent }) => note({ frame: nativeEvent.layout.height }),
    onScroll: ({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y }),
  };
  return { hasMore, watch };
}

/** An arrow over the lower edge of the scroll view before it. It takes no room. */
export function MoreBelow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.edge}>
      <Touchable aria-label={t('common.moreBelow')} onPress={onPress} style={disc(TOUCH_TARGET)}>
        <View style={styles.arrow}>
          <Icon glyph={ArrowDown} size={18} tone="onAccent" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  edge: {
    ...column,
    height: TOUCH_TARGET,
    marginTop: -TOUCH_TARGET,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  arrow: { ...disc(32), backgroundColor: colors.accent },
}));
