import {createStyles} from '~theme';
import CheckMark from './CheckMark';
import Touchable from './Touchable';

/** A checkbox with no visible text; `label` is its accessible name. */
const Checkbox = ({label, isChecked, isRound, onChange}) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={useStyles().touchTarget}>
    <CheckMark isChecked={isChecked} isRound={isRound} />
  </Touchable>
);

const useStyles = createStyles(({sizes}) => ({
  touchTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -10,
  },
}));

export default Checkbox;
