import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useVisibleToast } from '@/hooks/useToast';
import { column, radius, space, themedStyles } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** Draws what `showToast` was given. An open dialog or sheet has its own, as it covers the app's. */
export function ToastHost({ isInOverlay = false }: { isInOverlay?: boolean }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useVisibleToast(isInOverlay);
  useAnnouncement(toast?.text);
  if (!toast) return null;
  return (
    <View style={[styles.layer, { top: top + space.sm }]}>
      <Row role="alert" testID="toast" style={styles.toast}>
        <Icon glyph={toast.isFailure ? CircleAlert : CircleCheck} size={20} tone="page" />
        <AppText variant="small" bold tone="page">
          {toast.text}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'none' },
  toast: { ...column, padding: space.md, borderRadius: radius.md, backgroundColor: colors.ink },
}));
