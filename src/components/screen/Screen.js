import {useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useRefreshControl from '~hooks/useRefreshControl';
import {createStyles, spacing} from '~theme';
import {getQueryData} from '~utils/queryResult';
import Header from './Header';
import KeyboardScrollView from './KeyboardScrollView';
import OfflineBanner from './OfflineBanner';
import QueryState from './QueryState';
import ScreenContext from './ScreenContext';

const resolveContent = (content, data) =>
  typeof content === 'function' ? content(data) : content;

/**
 * The frame of every screen: header, offline banner, body and pinned footer.
 *
 * The body scrolls and spaces its children, unless `isScrollable` is false (for
 * a List). With `query`, the body shows the query's state until there is data;
 * `children`, `actions` and `footer` wait for it, and may be functions of it.
 * On a tablet the screen is a centred column, unless `isWide`.
 */
const Screen = ({
  title,
  subtitle,
  actions,
  headerContent,
  footer,
  query,
  skeleton,
  isScrollable = true,
  isWide,
  scrollEnabled,
  onRefresh = query?.refetch,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {hasTabBar, isPane, isTabScreen} = useContext(ScreenContext);
  const refreshControl = useRefreshControl(onRefresh);

  const data = query && getQueryData(query);
  const isReady = !query || data !== undefined;
  const footerContent = isReady && resolveContent(footer, data);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const bodyInset = footerContent ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <View style={[styles.statusBar, {height: insets.top}]} />
      <View style={[styles.body, !isWide && styles.column]}>
        <Header
          title={title}
          subtitle={subtitle}
          actions={isReady && resolveContent(actions, data)}>
          {headerContent}
        </Header>
        {/* Of two panes, only the list shows the banner. */}
        {(!isPane || isTabScreen) && <OfflineBanner />}
        <View
          style={[styles.body, !isScrollable && {paddingBottom: bodyInset}]}>
          {isReady && !isScrollable ? (
            resolveContent(children, data)
          ) : (
            <KeyboardScrollView
              scrollEnabled={scrollEnabled}
              refreshControl={refreshControl}
              contentContainerStyle={[
                styles.content,
                {paddingBottom: spacing.lg + bodyInset},
              ]}>
              {isReady ? (
                resolveContent(children, data)
              ) : (
                <QueryState query={query} skeleton={skeleton} />
              )}
            </KeyboardScrollView>
          )}
        </View>
      </View>
      {footerContent ? (
        <View
          style={[styles.footer, {paddingBottom: spacing.md + bottomInset}]}>
          <View style={[styles.footerContent, !isWide && styles.column]}>
            {footerContent}
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStyles(({colors, sizes}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBar: {backgroundColor: colors.header},
  column: {alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth},
  body: {flex: 1},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: {gap: spacing.md, paddingHorizontal: spacing.lg},
}));

export default Screen;
