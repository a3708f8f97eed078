import CheckMark from '../common/CheckMark';
import ListRow from './ListRow';

/** A ListRow that is one checkbox. A round mark leads the row; a square one ends it. */
const CheckboxRow = ({
  isChecked,
  isRound,
  onChange,
  leading,
  trailing,
  ...props
}) => {
  const mark = <CheckMark isChecked={isChecked} isRound={isRound} />;

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={isRound ? mark : leading}
      trailing={
        <>
          {trailing}
          {!isRound && mark}
        </>
      }
      {...props}
    />
  );
};

export default CheckboxRow;
