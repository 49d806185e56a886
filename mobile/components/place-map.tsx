import type { Point } from '@fieldops/domain/geo';
import Constants from 'expo-constants';
import { Component, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { SPACE } from '@/constants/theme';

export interface PlaceMapProps {
  pins: readonly (Point & { id: string; title: string })[];
}

const LOAD_TIMEOUT_MS = 15_000;
const LEAST_SPAN_DEGREES = 0.01;

function regionAround(pins: PlaceMapProps['pins']): Region {
  const extent = (degrees: number[]): [middle: number, span: number] => {
    const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
    return [(least + most) / 2, Math.min(180, Math.max(LEAST_SPAN_DEGREES, (most - least) * 1.5))];
  };
  const [latitude, latitudeDelta] = extent(pins.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = extent(pins.map(({ lng }) => lng));
  return { latitude, latitudeDelta, longitude, longitudeDelta };
}

class HiddenOnError extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state: { failed: boolean } = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

/** The map has no event for a refused key or a lost signal: its tiles just never load. */
function GoogleMap({ pins }: PlaceMapProps): ReactElement | null {
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  useEffect(() => {
    if (state !== 'loading') return;
    const timer = setTimeout(() => setState('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state]);
  if (state === 'failed') return null;
  return (
    <View style={styles.frame}>
      <MapView
        testID="place-map"
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        region={regionAround(pins)}
        toolbarEnabled={false}
        onMapLoaded={() => setState('loaded')}
      >
        {pins.map(({ id, lat, lng, title }) => (
          <Marker key={id} coordinate={{ latitude: lat, longitude: lng }} title={title} />
        ))}
      </MapView>
    </View>
  );
}

/** May draw nothing, so show the address or the list beside it. With no key, a mounted map crashes Android. */
export function PlaceMap({ pins }: PlaceMapProps): ReactElement | null {
  if (!Constants.expoConfig?.extra?.hasMapsKey || pins.length === 0) return null;
  return (
    <HiddenOnError>
      <GoogleMap pins={pins} />
    </HiddenOnError>
  );
}

const styles = StyleSheet.create({ frame: { height: 180, borderRadius: SPACE.radius, overflow: 'hidden' } });
