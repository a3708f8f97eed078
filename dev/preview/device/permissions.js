import {PERMISSION_KEY_PREFIX} from '../storageKeys.json';
import {createElement} from './createElement';

const PERMISSION_NAMES = ['camera', 'photos', 'contacts', 'notifications'];

export function getPermission(name) {
  return localStorage.getItem(PERMISSION_KEY_PREFIX + name) ?? 'granted';
}

function setPermission(name, state) {
  localStorage.setItem(PERMISSION_KEY_PREFIX + name, state);
}

/** Grants an undetermined permission, as a user who accepts the prompt would. */
export function requestPermission(name) {
  if (getPermission(name) === 'undetermined') {
    setPermission(name, 'granted');
  }
  return getPermission(name);
}

function createPermissionRow(name) {
  const checkbox = createElement('input', {
    type: 'checkbox',
    checked: getPermission(name) === 'granted',
    onchange: () =>
      setPermission(name, checkbox.checked ? 'granted' : 'denied'),
  });
  return createElement('label', {}, name, checkbox);
}

/** Stands in for the app's page in the phone's Settings. */
export function showPermissionSettings() {
  const dialog = createElement(
    'dialog',
    {className: 'system-settings', ariaLabel: 'Phone settings'},
    createElement('strong', {}, 'Allow Crewsquare to access'),
    ...PERMISSION_NAMES.map(createPermissionRow),
    createElement('button', {onclick: () => dialog.close()}, 'Done'),
  );
  dialog.onclose = () => {
    dialog.remove();
    // AppState reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  };
  document.body.append(dialog);
  dialog.showModal();
}
