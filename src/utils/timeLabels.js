import Building from 'lucide-react-native/icons/building';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hammer from 'lucide-react-native/icons/hammer';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import {formatCount} from './numberFormat';

export const ACTIVITIES = {
  travel: {label: 'Travel', icon: Truck},
  supplier_run: {label: 'Supplier run', icon: Store},
  workshop: {label: 'Workshop', icon: Hammer},
  office: {label: 'Office', icon: Building},
  other: {label: 'Other', icon: Ellipsis},
};

/** Badge props by an entry's status or a timer's state. */
export const STATUS_BADGES = {
  running: {label: 'Running', tone: 'success'},
  paused: {label: 'Paused', tone: 'warning'},
  submitted: {label: 'Submitted', tone: 'info'},
  approved: {label: 'Approved', tone: 'success'},
  deleted: {label: 'Deleted', tone: 'danger'},
};

export const SOURCE_LABELS = {
  timer: 'Timer',
  manual: 'Manual entry',
  admin_edit: 'Admin edit',
};

/** Each description suits both the employee and an admin. */
export const FLAGS = {
  auto_stopped: {
    label: 'Stopped automatically',
    description: 'The timer was still running after 16 hours and was stopped.',
  },
  long_duration: {
    label: 'Over 12 hours',
    description: 'The timer ran for more than 12 hours.',
  },
  overlap: {
    label: 'Overlaps another entry',
    description: 'This overlaps another entry. The shared time is paid once.',
  },
  unassigned: {
    label: 'Job was cancelled',
    description:
      'The job was cancelled before this time began, or has been deleted.',
  },
  clock_skew: {
    label: 'Phone clock was off',
    description: 'The phone’s clock seemed wrong, so these times may be too.',
  },
  employee_edited: {
    label: 'Times corrected',
    description: 'The employee changed the recorded times.',
  },
  changed_after_review: {
    label: 'Changed after review',
    description:
      'A phone that synced late changed this after an admin had reviewed it.',
  },
  period_closed: {
    label: 'Arrived after closing',
    description: 'This arrived or changed after its pay period was closed.',
  },
};

export const formatEntryCount = count => formatCount(count, 'entry', 'entries');

/** Names the work order or the activity of a timer or an entry. */
export const getTargetTitle = ({workOrderTitle, activity}) =>
  workOrderTitle ?? ACTIVITIES[activity].label;
