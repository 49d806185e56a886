import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useNotice } from '@/stores/notices';
import { Card, Row } from './card';

/** Floats over the header for a few seconds. It moves nothing and takes no tap, so it cannot spoil a step. */
export function NoticeBar(): ReactElement | undefined {
  const { notice } = useNotice();
  const [colors, insets] = [useColors(), useSafeAreaInsets()];
  return (
    notice && (
      <View role="status" aria-live="polite" style={[styles.bar, { top: insets.top + 8 }]}>
        <Card style={{ backgroundColor: colors.page, borderColor: colors.fill }}>
          <Row icon="notifications-outline" title={notice.title} detail={notice.body} />
        </Card>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SPACE.column,
    paddingHorizontal: 8,
    pointerEvents: 'none',
  },
});
