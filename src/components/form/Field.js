import {View} from 'react-native';
import {createStyles} from '~theme';
import LinkButton from '../common/LinkButton';
import Row from '../common/Row';
import Text from '../common/Text';

/** A control with its label above and its error or hint below. */
const Field = ({label, action, hint, error, children}) => {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Row spread>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {action && <LinkButton {...action} />}
      </Row>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  field: {gap: spacing.xs},
  label: {flexShrink: 1},
}));

export default Field;
