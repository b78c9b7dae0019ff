import { useEffect } from "react";
import { StatusBar, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { QueryClientProvider } from "@tanstack/react-query";
import "@locales/setup";
import { queryClient } from "@api/queryCache";
import { watchReachability } from "@api/reachability";
import { keepCacheStored, restoreSession } from "@api/session";
import colors from "@assets/colors";
import CrashBoundary from "@components/CrashBoundary";
import ToastHost from "@components/ToastHost";
import RootSwitch from "@navigation/RootSwitch";

const App = () => {
  useEffect(() => {
    const stopWatching = watchReachability();
    const storing = restoreSession().then(keepCacheStored);
    return () => {
      stopWatching();
      storing.then((stopStoring) => stopStoring());
    };
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar barStyle="dark-content" />
            {/* A cached answer may be what broke the screen, so a restart forgets them. */}
            <CrashBoundary onRestart={() => queryClient.clear()}>
              <RootSwitch />
            </CrashBoundary>
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.paper },
});
