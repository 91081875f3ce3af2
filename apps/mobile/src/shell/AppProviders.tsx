import { QueryClientProvider } from "@tanstack/react-query";
import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { queryClient } from "@/api/queryClient";
import { type Services, ServicesContext } from "@/services/services";
import { colors } from "@/theme/tokens";
import { startApp } from "./startApp";

type Props = { services: Services; children: ReactNode };

/** Starts the app behind the splash screen, then renders `children`. */
export function AppProviders({ services, children }: Props): ReactElement {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const startup = startApp(services).catch(services.crashReporter.reportError);
    void startup.then(() => setIsStarted(true));
    return () => void startup.then((stopApp) => stopApp?.());
  }, [services]);

  useEffect(() => {
    if (isStarted) void hideSplashScreen();
  }, [isStarted]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={styles.root}>
          <KeyboardProvider>{isStarted && children}</KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
