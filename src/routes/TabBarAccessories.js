import {useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useIsTablet from '~hooks/useIsTablet';
import {createStyles} from '~theme';
import {ScreensContext} from './routeContexts';
import {keepsTabBar} from './tabs';

/** The other screens' accessories, such as the timer bar, below `screen`. */
const TabBarAccessories = ({screen}) => {
  const styles = useStyles();
  const screens = useContext(ScreensContext);
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();

  if (!isFocused || !keepsTabBar(screen)) {
    return null;
  }
  return (
    // Beside a sidebar the screen pads the bottom inset, and the accessories move up over that padding.
    <View style={[styles.column, isTablet && {bottom: insets.bottom}]}>
      {Object.values(screens).map(
        ({name, TabBarAccessory}) =>
          TabBarAccessory &&
          name !== screen.name && <TabBarAccessory key={name} />,
      )}
    </View>
  );
};

const useStyles = createStyles(({sizes}) => ({
  column: {alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth},
}));

export default TabBarAccessories;
