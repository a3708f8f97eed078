import Plus from 'lucide-react-native/icons/plus';
import {createStyles} from '~theme';
import LinkButton from '../common/LinkButton';

/** The last row of a Group, which adds to it. */
const AddRow = props => (
  <LinkButton icon={Plus} style={useStyles().row} {...props} />
);

const useStyles = createStyles(({sizes}) => ({
  row: {
    minHeight: sizes.input,
    marginHorizontal: 0,
    marginVertical: 0,
    paddingHorizontal: sizes.cardPadding,
  },
}));

export default AddRow;
