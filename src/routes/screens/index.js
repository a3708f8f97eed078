import account from './account';
import calendar from './calendar';
import contacts from './contacts';
import documents from './documents';
import jobs from './jobs';
import projects from './projects';
import quotes from './quotes';
import reports from './reports';
import settings from './settings';
import time from './time';

/**
 * @typedef {object} ScreenDefinition
 * @property {string} name The route name.
 * @property {Function} component
 * @property {string[]} [roles] Who may open it; by default everyone.
 * @property {string} [path] Its deep link, such as `jobs/:assignmentId`.
 * @property {string} [tab] The tab that its deep link selects, if the role has it.
 * @property {boolean} [keepsTabBar] Always true for the screen of a tab.
 * @property {string} [detailRoute] The route that opens beside it on a tablet.
 * @property {Function} [DeniedComponent] Replaces the plain access denied screen.
 * @property {() => string} [useSubtitle] A hook for the subtitle of its More row.
 * @property {() => number} [useBadgeCount] A hook for the count on its tab.
 * @property {Function} [TabBarAccessory] Shown above the tabs of every other screen.
 * @property {Function} [Effects] Mounted once while signed in; renders nothing.
 */

/** @type {ScreenDefinition[]} */
const SCREENS = [
  ...account,
  ...calendar,
  ...contacts,
  ...documents,
  ...jobs,
  ...projects,
  ...quotes,
  ...reports,
  ...settings,
  ...time,
];

export default SCREENS;
