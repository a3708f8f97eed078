import useAttachmentDownloads from '~hooks/useAttachmentDownloads';
import useJobReminders from '~hooks/useJobReminders';

/** Prepares the phone for the stored jobs, whichever screen is open. */
const JobEffects = () => {
  useAttachmentDownloads();
  useJobReminders();
  return null;
};

export default JobEffects;
