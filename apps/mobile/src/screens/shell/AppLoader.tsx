import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { StorageReadError } from "@/lib/storage/storage-read-error";
import type { AppRuntime, RuntimeLoader } from "@/runtime/app-runtime";
import type { PlatformAdapters } from "@/runtime/platform-adapters";
import { RuntimeContext } from "@/runtime/runtime-context";
import { fontAssets } from "@/theme/font-assets";

import { CrashScreen } from "./CrashScreen";
import { StorageErrorScreen } from "./StorageErrorScreen";

export type AppLoaderProps = {
  loadRuntime: RuntimeLoader;
  /** For exporting the stored data when the runtime cannot load. */
  adapters: PlatformAdapters;
  children: ReactNode;
};

type LoadResult = { runtime: AppRuntime } | { error: unknown };

function tryLoadRuntime(loadRuntime: RuntimeLoader): Promise<LoadResult> {
  return loadRuntime().then(
    (runtime) => ({ runtime }),
    (error: unknown) => {
      if (!(error instanceof StorageReadError)) console.error("loadRuntime rejected:", error);
      return { error };
    },
  );
}

/** Renders `children` once the fonts and the runtime have loaded, or the reason why it cannot. */
export function AppLoader({
  loadRuntime,
  adapters,
  children,
}: AppLoaderProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [result, setResult] = useState<LoadResult | null>(null);
  // After a font error, text renders in the system font.
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void tryLoadRuntime(loadRuntime).then(setResult);
  }, [loadRuntime]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  async function retryLoad(): Promise<void> {
    setResult(await tryLoadRuntime(loadRuntime));
  }

  if (!isReady) return null;
  if ("runtime" in result)
    return <RuntimeContext value={result.runtime}>{children}</RuntimeContext>;
  return (
    <SafeAreaProvider>
      {result.error instanceof StorageReadError ? (
        <StorageErrorScreen adapters={adapters} onRetry={retryLoad} reason={result.error.reason} />
      ) : (
        <CrashScreen retry={retryLoad} />
      )}
    </SafeAreaProvider>
  );
}
