import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import {Banner} from '~components';
import JobTimerControls from '~components/time/JobTimerControls';
import useSitePrompt from '~hooks/jobs/useSitePrompt';

const JobFooter = ({job}) => {
  // Only this screen asks for the permission, with the site's map in view.
  const prompt = useSitePrompt([job], {mayRequestPermission: true});

  return (
    <>
      {prompt.job && (
        <Banner
          tone="success"
          icon={MapPinCheck}
          message="You’re at the site. Start time?"
          action={{label: 'Not now', onPress: prompt.dismissPrompt}}
        />
      )}
      <JobTimerControls job={job} />
    </>
  );
};

export default JobFooter;
