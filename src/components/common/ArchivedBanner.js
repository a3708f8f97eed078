import Archive from 'lucide-react-native/icons/archive';
import Banner from './Banner';

/** Says that a record, such as a "project", is archived. Without `onRestore`, it refers to an admin. */
const ArchivedBanner = ({noun, onRestore}) => (
  <Banner
    tone="warning"
    icon={Archive}
    message={`This ${noun} is archived.${
      onRestore ? '' : ' An admin can restore it.'
    }`}
    action={onRestore && {label: 'Restore', onPress: onRestore}}
  />
);

export default ArchivedBanner;
