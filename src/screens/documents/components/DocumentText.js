import {Card, Text} from '~components';

const DocumentText = ({document}) => (
  <Card>
    <Text role="heading" variant="heading">
      {document.title}
    </Text>
    <Text selectable color="textSecondary">
      {document.body}
    </Text>
  </Card>
);

export default DocumentText;
