import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/card';
import { Words } from '@/components/words';
import { SPACE, tint } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface AuthPageProps {
  title: string;
  detail: string;
  children: ReactNode;
  below?: ReactNode;
}

export function AuthPage({ title, detail, children, below }: AuthPageProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const clear = { paddingTop: insets.top + SPACE.gutter, paddingBottom: insets.bottom + SPACE.gutter };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      <LinearGradient
        colors={[colors.page, tint(colors.fill), colors.page, colors.page]}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.column, clear]}>
        <View style={styles.brand}>
          <Words kind="header" centred style={styles.wordmark}>
            FIELD OPS
          </Words>
          <Words kind="small" centred>
            Warehouse and delivery work
          </Words>
        </View>
        <Card glow style={styles.card}>
          <Words kind="header" role="heading" centred>
            {title}
          </Words>
          <Words kind="small" centred>
            {detail}
          </Words>
          {children}
        </Card>
        {below}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: 24,
    gap: SPACE.gap,
  },
  brand: { gap: 8, marginBottom: SPACE.gap },
  wordmark: { letterSpacing: 6 },
  card: { padding: 20 },
});
