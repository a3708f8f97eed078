import {Children} from 'react';
import {isTextLarge} from '~utils/largeText';
import Row from '../common/Row';
import Stack from '../common/Stack';

/** Fields side by side in equal widths, or one below the other with large text. */
const FieldRow = ({children}) =>
  isTextLarge() ? (
    <Stack gap="md">{children}</Stack>
  ) : (
    <Row align="flex-start">
      {Children.map(children, field => (
        <Stack fill>{field}</Stack>
      ))}
    </Row>
  );

export default FieldRow;
