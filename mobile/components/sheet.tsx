import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { IconButton } from './button';
import { Words } from './words';

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.gutter;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.sheet, { backgroundColor: colors.page, borderColor: colors.border }]}>
          <View style={styles.top}>
            <Words kind="header" role="heading" style={{ flex: 1 }}>
              {title}
            </Words>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.body, { paddingBottom }]}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    borderWidth: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  top: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: SPACE.gutter },
  body: { paddingHorizontal: SPACE.gutter, gap: SPACE.gap },
});
