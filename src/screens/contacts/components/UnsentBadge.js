import {Badge} from '~components';

const UnsentBadge = () => <Badge label="Not synced" tone="warning" />;

export default UnsentBadge;
