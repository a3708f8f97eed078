import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Inbox from 'lucide-react-native/icons/inbox';
import Menu from 'lucide-react-native/icons/menu';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

// In sidebar order.
const TABS = [
  {name: 'Calendar', icon: CalendarDays},
  {name: 'Projects', icon: FolderKanban},
  {name: 'Contacts', icon: Users},
  {name: 'Reports', icon: ChartColumn},
  {name: 'Quotes', icon: FileText},
  {name: 'LatestUpdates', label: 'Updates', icon: MessageSquareText},
  {
    name: 'Alerts',
    label: 'Needs attention',
    icon: Inbox,
  },
  {name: 'Jobs', icon: Briefcase},
  {name: 'Time', icon: Timer},
  {name: 'Me', icon: User},
  {name: 'Settings', icon: Settings},
  {name: 'More', icon: Menu},
];

/** On a phone, a role that has More finds these tabs there. */
export const MORE_SECTIONS = [
  {title: 'My work', tabNames: ['Jobs', 'Time', 'Me']},
  {
    title: 'Office',
    tabNames: ['Alerts', 'LatestUpdates', 'Quotes', 'Settings'],
  },
];

const isInMore = tab =>
  MORE_SECTIONS.some(({tabNames}) => tabNames.includes(tab.name));

export const canOpenScreen = (screen, role) =>
  screen.roles?.includes(role) ?? true;

export const isTabScreen = name => TABS.some(tab => tab.name === name);

export const keepsTabBar = screen =>
  isTabScreen(screen.name) || Boolean(screen.keepsTabBar);

/** Returns the registered tabs that `role` may open, each with its ScreenDefinition's properties. */
export const listTabs = (screens, role) =>
  TABS.filter(
    ({name}) => screens[name] && canOpenScreen(screens[name], role),
  ).map(tab => ({
    label: tab.name,
    routeName: `${tab.name}Tab`,
    ...tab,
    ...screens[tab.name],
  }));

/** Returns those of `tabs` that the sidebar or the phone's tab bar shows. */
export const selectVisibleTabs = (tabs, isTablet) => {
  if (isTablet) {
    return tabs.filter(tab => tab.name !== 'More');
  }
  const hasMore = tabs.some(tab => tab.name === 'More');
  return hasMore ? tabs.filter(tab => !isInMore(tab)) : tabs;
};
