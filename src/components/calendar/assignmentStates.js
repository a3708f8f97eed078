import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** The look of each result of getAssignmentState. `shortLabel` fits a narrow block. */
export const ASSIGNMENT_STATES = {
  onTheClock: {
    label: 'On the clock',
    shortLabel: 'Working',
    tone: 'success',
    icon: Timer,
  },
  done: {label: 'Done', tone: 'neutral', icon: CircleCheck},
  ended: {label: 'Ended', tone: 'neutral'},
  dayOff: {label: 'Day off', tone: 'danger', icon: TriangleAlert},
  overlap: {label: 'Overlap', tone: 'danger', icon: TriangleAlert},
  unsent: {
    label: 'Waiting to sync',
    shortLabel: 'Not synced',
    tone: 'neutral',
    icon: CloudOff,
  },
  undelivered: {label: 'Not delivered', tone: 'warning', icon: BellOff},
  pending: {label: 'Sending', tone: 'info', icon: Send},
  delivered: {label: 'Delivered', tone: 'info', icon: Check},
  acknowledged: {
    label: 'Acknowledged',
    shortLabel: 'Seen',
    tone: 'info',
    icon: CheckCheck,
  },
  assigned: {label: 'Assigned', tone: 'info', icon: CalendarCheck},
};
