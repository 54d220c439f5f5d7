import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { column, radius, space, themedStyles } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Stack';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays above the scrolling part, as a search field should; the sheet then keeps full height. */
  pinned?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, pinned, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      visible={visible}
      title={title}
      onClose={onClose}
      style={{ justifyContent: 'flex-end', paddingTop: insets.top + space.lg }}
    >
      <View style={[styles.sheet, !!pinned && styles.tall, { paddingBottom: insets.bottom }]}>
        <Row spread style={styles.header}>
          <AppText variant="heading" level={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} tone="soft" label={t('common.close')} onPress={onClose} />
        </Row>
        {pinned && <View style={styles.part}>{pinned}</View>}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.part}>
          {children}
        </ScrollView>
        {footer && <View style={styles.part}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  title: { paddingVertical: space.sm },
  tall: { flexGrow: 1 },
  header: { paddingLeft: space.md, paddingRight: space.sm, paddingTop: space.sm },
  part: { padding: space.md, paddingTop: space.xs, gap: space.gap },
}));
