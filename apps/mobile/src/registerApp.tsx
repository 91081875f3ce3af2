import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { Services } from "@/services/services";
import { AppProviders } from "@/shell/AppProviders";

/** Registers the app's root component. Each entry point calls this with its own services. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const routes = require.context("./app");
  registerRootComponent(() => (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  ));
}
