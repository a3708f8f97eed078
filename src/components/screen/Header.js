import {NavigationContext} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {useContext} from 'react';
import {View} from 'react-native';
import useIsTablet from '~hooks/useIsTablet';
import {createStyles} from '~theme';
import Row from '../common/Row';
import Text from '../common/Text';
import HeaderButton from './HeaderButton';
import ScreenContext from './ScreenContext';

/** Navy on a phone; on a tablet it lies on the background. */
const Header = ({title, subtitle, actions, children}) => {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const navigation = useContext(NavigationContext);
  const {canGoBack, isTabScreen} = useContext(ScreenContext);

  return (
    <View style={[styles.header, isTablet ? styles.tablet : styles.phone]}>
      <Row gap="md" style={isTabScreen && styles.tabTitleRow}>
        {canGoBack && (
          <HeaderButton
            icon={ArrowLeft}
            label="Back"
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={isTabScreen ? 'title' : 'heading'}
            color={isTablet ? 'text' : 'onHeader'}
            numberOfLines={isTabScreen ? 1 : 2}
            maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color={isTablet ? 'textSecondary' : 'onHeaderSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions && <Row>{actions}</Row>}
      </Row>
      {children}
    </View>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  header: {gap: spacing.md},
  phone: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.header,
  },
  tablet: {paddingTop: spacing.xl, paddingHorizontal: spacing.lg},
  tabTitleRow: {minHeight: 51},
  titles: {flex: 1},
}));

export default Header;
