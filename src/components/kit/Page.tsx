import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { column, space, themedStyles, usePalette } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { MoreBelow, useMoreBelow } from './MoreBelow';
import { Row } from './Stack';

export interface PageProps {
  /** Gives the page a header with a back button. A page without one draws its own heading. */
  title?: string;
  /** Stands at the end of the header. */
  actions?: ReactNode;
  /** Stays above the scrolling part. */
  pinned?: ReactNode;
  /** Stays below the scrolling part, in thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Shows an arrow while there is more to scroll to, where missing it would cost the user. */
  onMoreBelow?: () => void;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
  testID?: string;
}

/** The frame of every screen: safe areas, header, one scrolling column, room for the keyboard. */
export function Page(props: PageProps) {
  const { title, actions, pinned, footer, onRefresh, onMoreBelow, scrollRef, children, testID } =
    props;
  const styles = useStyles();
  const { accent } = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [isRefreshing, setRefreshing] = useState(false);
  const { hasMore, watch } = useMoreBelow();

  function refresh() {
    setRefreshing(true);
    onRefresh?.().finally(() => setRefreshing(false));
  }

  return (
    <KeyboardAvoidingView role="main" behavior="padding" testID={testID} style={styles.page}>
      <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {title !== undefined && <PageHeader title={title} actions={actions} />}
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        <ScrollView
          ref={scrollRef}
          {...(onMoreBelow && watch)}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + space.lg }]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refresh}
                tintColor={accent}
                colors={[accent]}
              />
            )
          }
        >
          {children}
        </ScrollView>
        {onMoreBelow && hasMore && <MoreBelow onPress={onMoreBelow} />}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

function PageHeader({ title, actions }: Pick<PageProps, 'title' | 'actions'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  // Read once: a screen further up the stack must not give the first screen a back button.
  const [canGoBack] = useState(() => navigation.canGoBack());
  return (
    <Row gap="xs" style={[styles.header, !canGoBack && styles.firstHeader]}>
      {canGoBack && (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
      )}
      <AppText variant="heading" level={1} style={styles.title}>
        {title}
      </AppText>
      {actions}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { ...column, minHeight: 60, padding: space.xs },
  firstHeader: { paddingLeft: space.md },
  title: { flex: 1 },
  pinned: { ...column, paddingHorizontal: space.md, paddingVertical: space.xs, gap: space.sm },
  scroller: { outlineOffset: -2 },
  content: { ...column, flexGrow: 1, padding: space.md, paddingTop: space.xs, gap: space.gap },
  footer: { ...column, paddingHorizontal: space.md, paddingTop: space.sm, gap: space.sm },
}));
