const {VIEWPORTS} = require('../browser/appPage');
const {goOffline, goOnline} = require('../browser/network');
const {lengthenNames} = require('./longNames');
const {enlargeText, reportLargeText} = require('./phoneEmulation');
const {STATES} = require('./states');

const PHONE = {viewport: VIEWPORTS.phone, insets: {top: 47, bottom: 34}};
const SMALL = {viewport: VIEWPORTS.smallPhone, insets: {top: 28, bottom: 16}};
const TABLET = {viewport: VIEWPORTS.tablet, insets: {top: 24, bottom: 20}};

/**
 * Variants with the same `pageKey` are captured from one page load, since a
 * load costs far more than a picture. `apply` returns the function that undoes it.
 */
const VARIANTS = {
  phone: {...PHONE, pageKey: 'phone'},
  dark: {...PHONE, pageKey: 'phone', colorScheme: 'dark'},
  small: {...SMALL, pageKey: 'phone'},
  'long-names': {...SMALL, pageKey: 'phone', apply: lengthenNames},
  'large-text': {
    ...PHONE,
    pageKey: 'large-text',
    beforeOpen: reportLargeText,
    apply: enlargeText,
  },
  tall: {...PHONE, pageKey: 'phone', viewport: {width: 390, height: 1700}},
  offline: {
    ...PHONE,
    pageKey: 'phone',
    async apply({page}) {
      await goOffline(page);
      return () => goOnline(page);
    },
  },
  tablet: {...TABLET, pageKey: 'tablet'},
  portrait: {
    ...TABLET,
    pageKey: 'tablet',
    viewport: {width: 768, height: 1024},
  },
};
for (const [name, state] of Object.entries(STATES)) {
  VARIANTS[name] = {...PHONE, pageKey: name, ...state};
}

const SHEET_VARIANTS = ['phone', 'long-names', 'large-text'];
const SCREEN_VARIANTS = [...SHEET_VARIANTS, 'dark', 'small', 'tablet'];

function getDefaultVariantNames({screen, sheet}) {
  if (screen) {
    return SCREEN_VARIANTS;
  }
  return sheet ? SHEET_VARIANTS : ['phone'];
}

/** Returns the scene's variants, in the order of VARIANTS. */
function getVariantNames(scene) {
  const names = scene.variants ?? [
    ...getDefaultVariantNames(scene),
    ...(scene.extraVariants ?? []),
  ];
  return Object.keys(VARIANTS).filter(name => names.includes(name));
}

module.exports = {VARIANTS, getVariantNames};
