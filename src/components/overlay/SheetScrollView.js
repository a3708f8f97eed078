import {useState} from 'react';
import {createStyles} from '~theme';
import KeyboardScrollView from '../screen/KeyboardScrollView';

/** A sheet's content, with a divider at each edge where it passes under the header or the footer. */
const SheetScrollView = ({hasFooter, children}) => {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);

  return (
    <KeyboardScrollView
      onOffsetChange={offset => setIsScrolled(offset > 0)}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[
        styles.viewport,
        isScrolled && styles.topDivider,
        hasFooter && isOverflowing && styles.bottomDivider,
      ]}
      contentContainerStyle={[styles.content, hasFooter && styles.aboveFooter]}>
      {children}
    </KeyboardScrollView>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  // The borders are always there, so that showing one moves nothing.
  viewport: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.transparent,
  },
  topDivider: {borderTopColor: colors.border},
  bottomDivider: {borderBottomColor: colors.border},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  aboveFooter: {paddingBottom: spacing.sm},
}));

export default SheetScrollView;
