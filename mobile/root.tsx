import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import regular from '@/assets/fonts/inter-400.ttf';
import medium from '@/assets/fonts/inter-600.ttf';
import heavy from '@/assets/fonts/inter-800.ttf';
import { GestureRoot } from '@/components/gesture-root';
import { NoticeBar } from '@/components/notice-bar';
import { OverrideSheet } from '@/components/override-sheet';
import { Trouble } from '@/components/states';
import { FONTS, PALETTES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { NameScreen } from '@/screens/auth/name-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { MainNavigator } from '@/screens/main/main-navigator';
import { queryClient, usePhone, useSession } from '@/stores/session';
import { startApp } from '@/stores/start';

function Gate(): ReactElement | null {
  const status = useSession((state) => state.status);
  const unnamed = usePhone((state) => state.work?.me.displayName === '');
  if (status === 'starting') return null;
  if (status === 'signed-out') return <SignInScreen />;
  if (unnamed) return <NameScreen />;
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <MainNavigator />
      <NoticeBar />
      <OverrideSheet />
    </NavigationContainer>
  );
}

export function Root(): ReactElement {
  const colors = useColors();
  const [fontsReady, fontError] = useFonts({ [FONTS.regular]: regular, [FONTS.medium]: medium, [FONTS.heavy]: heavy });
  const [failure, setFailure] = useState<Error>();
  useEffect(() => {
    startApp().catch((error: Error) => setFailure(new Error(`This phone's storage cannot be read: ${error.message}`)));
  }, []);
  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={colors === PALETTES.dark ? 'light' : 'dark'} />
          {failure ? (
            <SafeAreaView>
              <Trouble error={failure} />
            </SafeAreaView>
          ) : (
            (fontsReady || fontError) && <Gate />
          )}
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
