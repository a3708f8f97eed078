import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import keyBy from 'lodash-es/keyBy';
import {useMemo, useState} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import OverlayHost from '~components/overlay/OverlayHost';
import {createStyles, useTheme} from '~theme';
import LinkOpener from './LinkOpener';
import {ScreensContext} from './routeContexts';
import TabNavigator from './TabNavigator';

const DOCUMENT_TITLE = {enabled: false};
const SIDE_EDGES = ['left', 'right'];

const useNavigationTheme = () => {
  const {colors, isDark} = useTheme();
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: colors.background}};
  }, [colors, isDark]);
};

const MainNavigator = ({screens, isSignedIn, pendingLink, onLinkOpened}) => {
  const styles = useStyles();
  const theme = useNavigationTheme();
  const screensByName = useMemo(() => keyBy(screens, 'name'), [screens]);
  const [isReady, setIsReady] = useState(false);

  return (
    <ScreensContext value={screensByName}>
      <NavigationContainer
        theme={theme}
        documentTitle={DOCUMENT_TITLE}
        onReady={() => setIsReady(true)}>
        <OverlayHost>
          <SafeAreaView edges={SIDE_EDGES} style={styles.sides}>
            <TabNavigator />
          </SafeAreaView>
        </OverlayHost>
        {isSignedIn && isReady && pendingLink && (
          <LinkOpener link={pendingLink} onOpened={onLinkOpened} />
        )}
      </NavigationContainer>
      {isSignedIn &&
        screens.map(({name, Effects}) => Effects && <Effects key={name} />)}
    </ScreensContext>
  );
};

const useStyles = createStyles(({colors}) => ({
  sides: {flex: 1, backgroundColor: colors.header},
}));

export default MainNavigator;
