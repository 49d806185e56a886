import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONTS, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export const Words = memo(function Words({
  kind = 'body',
  tone,
  centred,
  style,
  ...rest
}: TextProps & { kind?: keyof typeof kinds; tone?: Tone; centred?: boolean }): ReactElement {
  const color = useColors()[tone ?? (kind === 'small' || kind === 'label' ? 'muted' : 'text')];
  return <Text {...rest} style={[kinds[kind], { color }, centred && { textAlign: 'center' }, style]} />;
});

const kinds = StyleSheet.create({
  figure: { fontFamily: FONTS.heavy, fontSize: 40 },
  title: { fontFamily: FONTS.heavy, fontSize: 28, letterSpacing: -0.5 },
  header: { fontFamily: FONTS.heavy, fontSize: 20 },
  strong: { fontFamily: FONTS.medium, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 15 },
  small: { fontFamily: FONTS.regular, fontSize: 14 },
  tag: { fontFamily: FONTS.medium, fontSize: 12 },
  label: { fontFamily: FONTS.medium, fontSize: 12, letterSpacing: 0.8, textTransform: 'uppercase' },
});
