import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Icon from './Icon';

const SIZE = 24;

/** The mark of a checkbox: square for a selection, round for something done. */
const CheckMark = ({isChecked, isRound}) =>
  isRound ? (
    <Icon
      icon={isChecked ? CircleCheck : Circle}
      color={isChecked ? 'success' : 'textSecondary'}
      size={SIZE}
    />
  ) : (
    <Icon icon={isChecked ? SquareCheckBig : Square} size={SIZE} />
  );

export default CheckMark;
