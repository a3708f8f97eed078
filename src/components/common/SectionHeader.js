import {StyleSheet} from 'react-native';
import LinkButton from './LinkButton';
import Row from './Row';
import Text from './Text';

/** A title with, on its right, a `detail` text, an `action` ({label, onPress}) or children. */
const SectionHeader = ({title, detail, action, style, children}) => (
  <Row style={style}>
    <Text role="heading" variant="subheading" style={styles.title}>
      {title}
    </Text>
    {Boolean(detail) && (
      <Text variant="caption" align="right" style={styles.detail}>
        {detail}
      </Text>
    )}
    {children}
    {action && <LinkButton {...action} />}
  </Row>
);

const styles = StyleSheet.create({
  title: {flexGrow: 1, flexShrink: 1},
  detail: {flexShrink: 1},
});

export default SectionHeader;
