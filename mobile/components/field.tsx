import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FONTS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { Words } from './words';

export function Field({ label, error, ...input }: TextInputProps & { label: string; error?: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Words kind="label">{label}</Words>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        {...input}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.card, borderColor: error ? colors.error : colors.border },
        ]}
      />
      {error ? (
        <Words role="alert" kind="small" tone="error">
          {error}
        </Words>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: SPACE.target,
    borderWidth: 1,
    borderRadius: 12,
    paddingHorizontal: 14,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
