import useAttachmentDownloads from '~hooks/jobs/useAttachmentDownloads';
import useJobReminders from '~hooks/jobs/useJobReminders';

/** Prepares the phone for the stored jobs, whichever screen is open. */
const JobEffects = () => {
  useAttachmentDownloads();
  useJobReminders();
  return null;
};

export default JobEffects;
