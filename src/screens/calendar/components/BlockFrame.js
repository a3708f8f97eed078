import {View} from 'react-native';
import {createStyles, useTheme} from '~theme';

/** The tinted body of an assignment or of time off on a board. */
const BlockFrame = ({tone, style, children}) => {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${tone}Fill`];
  return (
    <View style={[styles.frame, {backgroundColor}, style]}>{children}</View>
  );
};

const useStyles = createStyles(({radii}) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: 4,
    paddingVertical: 5,
    borderRadius: radii.chip,
  },
}));

export default BlockFrame;
