import {useEffect, useEffectEvent} from 'react';
import {parseBannerLink} from '~domain/bannerLinks';
import useOpenLink from '~hooks/useOpenLink';
import {useMarkNotificationsReadMutation} from '~services/notificationService';

/** Opens a link from outside the app. One from a notice's banner marks that notice read. */
const LinkOpener = ({link, onOpened}) => {
  const openLink = useOpenLink();
  const [markRead] = useMarkNotificationsReadMutation();

  const openPendingLink = useEffectEvent(() => {
    const {target, sequence} = parseBannerLink(link);
    openLink(target, {selectsTab: true});
    if (sequence) {
      markRead({fromSequence: sequence, throughSequence: sequence});
    }
    onOpened();
  });
  useEffect(() => openPendingLink(), [link]);

  return null;
};

export default LinkOpener;
