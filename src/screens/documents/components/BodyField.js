import {TextField} from '~components';

const VISIBLE_LINE_COUNT = 11;

/** The `body` of a document or a template. */
const BodyField = props => (
  <TextField
    name="body"
    label="Text"
    required
    multiline
    rows={VISIBLE_LINE_COUNT}
    {...props}
  />
);

export default BodyField;
