import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {MAX_NAME_LENGTH} from '~domain/limits';
import {createStyles} from '~theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

const SearchField = ({label = 'Search', value, onChange, ...props}) => {
  const styles = useStyles();

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_NAME_LENGTH}
      leading={<Icon icon={Search} color="textSecondary" size={18} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )
      }
      style={styles.field}
      {...props}
    />
  );
};

const useStyles = createStyles(({sizes}) => ({
  field: {minHeight: 46},
  clearButton: {marginRight: -sizes.cardPadding},
}));

export default SearchField;
