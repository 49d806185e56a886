import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { IconButton } from './button';
import { SyncBanner } from './sync-banner';
import { Words } from './words';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Given on pushed screens; a tab has none, and a large title. */
  onBack?(): void;
  action?: ReactNode;
  onRefresh?(): void;
  /** Stays at the bottom, in reach of a thumb. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  action,
  onRefresh,
  footer,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const page = {
    flex: 1,
    backgroundColor: useColors().page,
    paddingTop: insets.top,
    paddingBottom: onBack ? insets.bottom : 0,
  };
  const pulls = onRefresh && Platform.OS !== 'web';
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View style={page}>
        <View style={[styles.column, styles.top, onBack && { paddingHorizontal: 4, paddingTop: 4 }]}>
          {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
          <View style={{ flex: 1 }}>
            {onBack && subtitle ? (
              <Words kind="label" centred>
                {subtitle}
              </Words>
            ) : null}
            <Words role="heading" kind={onBack ? 'header' : 'title'} centred={!!onBack}>
              {title}
            </Words>
            {!onBack && subtitle ? <Words kind="small">{subtitle}</Words> : null}
          </View>
          {onRefresh && !pulls && <IconButton icon="refresh" label="Refresh" onPress={onRefresh} />}
          {action ?? (onBack && <View style={{ width: SPACE.target }} />)}
        </View>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.column}
          refreshControl={pulls ? <RefreshControl refreshing={false} onRefresh={onRefresh} /> : undefined}
        >
          <SyncBanner />
          {children}
        </ScrollView>
        {footer ? <View style={[styles.column, { paddingTop: 8, gap: 8 }]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: SPACE.column,
    alignSelf: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.gap,
    gap: SPACE.gap,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACE.gutter, gap: 4 },
});
