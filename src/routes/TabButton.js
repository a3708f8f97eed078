import {View} from 'react-native';
import {CountBadge, Icon, Text, Touchable} from '~components';
import {createStyles} from '~theme';

const useNoCount = () => 0;

/** A tab of the bar or the sidebar. Pressing the selected one returns to its first screen. */
const TabButton = ({
  tab,
  state,
  navigation,
  isSelected,
  color,
  textProps,
  style,
  children,
}) => {
  const styles = useStyles();
  const {useBadgeCount = useNoCount} = tab;
  const count = useBadgeCount();

  const selectTab = () => {
    const route = state.routes.find(({name}) => name === tab.routeName);
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== state.routes[state.index]) {
      navigation.navigate(route.name);
    }
  };

  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? `${tab.label}, ${count} to check` : tab.label}
      aria-selected={isSelected}
      onPress={selectTab}
      style={style}>
      {children}
      <View>
        <Icon icon={tab.icon} color={color} size={22} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <Text
        color={color}
        weight={isSelected ? 'semibold' : 'medium'}
        maxFontSizeMultiplier={1.15}
        {...textProps}>
        {tab.label}
      </Text>
    </Touchable>
  );
};

const useStyles = createStyles(() => ({badge: {top: -10, right: -11}}));

export default TabButton;
