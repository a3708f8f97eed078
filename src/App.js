import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ToastHost from '~components/overlay/ToastHost';
import CrashState from '~components/screen/CrashState';
import ErrorBoundary from '~components/screen/ErrorBoundary';
import DeviceProvider, {useDevice} from '~providers/DeviceProvider';
import StoreProvider from '~providers/StoreProvider';
import ThemeProvider from '~providers/ThemeProvider';
import RootNavigator from '~routes/RootNavigator';
import SCREENS from '~routes/screens';
import {createStyles} from '~theme';

const renderCrashState = resetError => <CrashState onRetry={resetError} />;

const AppContent = ({screens}) => {
  const styles = useStyles();
  const {crashReporter, splashScreen} = useDevice();

  const handleCrash = error => {
    crashReporter.recordError(error);
    // A crash in the first render would otherwise stay behind the splash screen.
    splashScreen.hide();
  };

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary onError={handleCrash} renderFallback={renderCrashState}>
        <RootNavigator screens={screens} />
      </ErrorBoundary>
      <ToastHost />
    </GestureHandlerRootView>
  );
};

const App = ({device, config, screens = SCREENS}) => (
  <DeviceProvider device={device} config={config}>
    <StoreProvider device={device} config={config}>
      <ThemeProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppContent screens={screens} />
        </SafeAreaProvider>
      </ThemeProvider>
    </StoreProvider>
  </DeviceProvider>
);

const useStyles = createStyles(({colors}) => ({
  root: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
}));

export default App;
