import Check from 'lucide-react-native/icons/check';
import Icon from '../common/Icon';
import ListRow from '../list/ListRow';

const OptionRow = ({option, isSelected, onSelect}) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    title={option.label}
    subtitle={option.subtitle}
    subtitleLines={2}
    icon={option.icon}
    leading={option.leading}
    trailing={isSelected && <Icon icon={Check} color="info" />}
    onPress={() => onSelect(option)}
  />
);

export default OptionRow;
