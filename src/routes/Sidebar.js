import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Logo, Row, Text} from '~components';
import useTabs from '~hooks/useTabs';
import {breakpoints, createStyles} from '~theme';
import TabButton from './TabButton';

const WIDE_TEXT_PROPS = {variant: 'body', numberOfLines: 1};
const RAIL_TEXT_PROPS = {variant: 'badge', align: 'center'};

/** Narrows to a rail on a portrait tablet, to leave room for a list beside its detail. */
const Sidebar = ({state, navigation, insets}) => {
  const styles = useStyles();
  const {visibleTabs} = useTabs();
  const isRail = useWindowDimensions().width < breakpoints.fullSidebar;
  const selectedRouteName = state.routes[state.index].name;

  return (
    <View
      style={[
        styles.sidebar,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={isRail ? styles.rail : styles.wide}>
        <Row gap="md" style={isRail ? styles.railBrand : styles.brand}>
          <Logo size={40} />
          {!isRail && (
            <Text variant="heading" color="onHeader" maxFontSizeMultiplier={1}>
              Crewsquare
            </Text>
          )}
        </Row>
        <View role="tablist" style={styles.tabs}>
          {visibleTabs.map(tab => {
            const isSelected = tab.routeName === selectedRouteName;
            return (
              <TabButton
                key={tab.name}
                tab={tab}
                state={state}
                navigation={navigation}
                isSelected={isSelected}
                color={isSelected ? 'onHeader' : 'onHeaderSecondary'}
                textProps={isRail ? RAIL_TEXT_PROPS : WIDE_TEXT_PROPS}
                style={[
                  isRail ? styles.railTab : styles.wideTab,
                  isSelected && styles.selectedTab,
                ]}
              />
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  sidebar: {backgroundColor: colors.header},
  wide: {width: 228, padding: spacing.lg},
  rail: {width: 88, paddingHorizontal: 6, paddingVertical: spacing.lg},
  brand: {padding: spacing.sm, marginBottom: spacing.lg},
  railBrand: {alignSelf: 'center', marginTop: 10, marginBottom: spacing.xl},
  tabs: {gap: spacing.xs},
  wideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingLeft: sizes.cardPadding,
    borderRadius: radii.button,
  },
  railTab: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  selectedTab: {backgroundColor: colors.headerFill},
}));

export default Sidebar;
