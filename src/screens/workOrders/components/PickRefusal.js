import {Banner, PermissionBanner} from '~components';

/** Explains the `refusal` of useAttachmentPicker, if there is one. */
const PickRefusal = ({refusal}) => {
  if (!refusal) {
    return null;
  }
  return refusal.isPermission ? (
    <PermissionBanner message={refusal.message} />
  ) : (
    <Banner tone="danger" message={refusal.message} />
  );
};

export default PickRefusal;
