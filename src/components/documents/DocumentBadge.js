import {Badge} from '~components';

const BADGES_BY_STATUS = {
  draft: {label: 'Draft', tone: 'neutral'},
  awaiting_signature: {label: 'To sign', tone: 'warning'},
  signed: {label: 'Signed', tone: 'success'},
};

const DocumentBadge = ({document}) =>
  document.archivedAt ? (
    <Badge label="Archived" tone="neutral" />
  ) : (
    <Badge {...BADGES_BY_STATUS[document.status]} />
  );

export default DocumentBadge;
