import deburr from 'lodash-es/deburr';

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Formats `items` as "Ana, Ben and Cy". Hermes has no Intl.ListFormat. */
export const formatList = items =>
  items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`
    : items.join('');

const splitWords = text => text.trim().split(/\s+/);

export const getFirstName = name => splitWords(name)[0];

export const getInitials = name =>
  splitWords(name)
    .filter(word => word !== '&')
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

const normalizeForSearch = text => deburr(text).toLowerCase();

/** Reports whether `text` contains `search`, ignoring case and accents. */
export const matchesSearch = (text, search) =>
  normalizeForSearch(text).includes(normalizeForSearch(search.trim()));
