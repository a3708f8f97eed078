import {ErrorState, Screen} from '~components';
import CrashState from '~components/screen/CrashState';
import ErrorBoundary from '~components/screen/ErrorBoundary';
import useMe from '~hooks/useMe';
import {useDevice} from '~providers/DeviceProvider';
import {canOpenScreen} from './tabs';

const FORBIDDEN_ERROR = {status: 403, code: 'forbidden'};

const AccessDeniedScreen = () => (
  <Screen title="Crewsquare">
    <ErrorState error={FORBIDDEN_ERROR} />
  </Screen>
);

const renderCrashScreen = resetError => (
  <Screen title="Crewsquare">
    <CrashState onRetry={resetError} />
  </Screen>
);

/** Renders `screen` if the role may open it. A render error stays inside it, so Back and the tabs still work. */
const GuardedScreen = ({screen, navigation, route}) => {
  const {crashReporter} = useDevice();
  const {role} = useMe();
  const Component = canOpenScreen(screen, role)
    ? screen.component
    : screen.DeniedComponent ?? AccessDeniedScreen;

  return (
    <ErrorBoundary
      onError={crashReporter.recordError}
      renderFallback={renderCrashScreen}>
      <Component navigation={navigation} route={route} />
    </ErrorBoundary>
  );
};

export default GuardedScreen;
