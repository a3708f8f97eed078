import {View} from 'react-native';
import {createStyles} from '~theme';

const Divider = () => <View style={useStyles().divider} />;

const useStyles = createStyles(({colors}) => ({
  divider: {height: 1, backgroundColor: colors.border},
}));

export default Divider;
