const {VIEWPORTS} = require('../browser/appPage');

const PHONE = {viewport: VIEWPORTS.phone, insets: {top: 47, bottom: 34}};

const VARIANTS = {
  phone: PHONE,
  small: {viewport: VIEWPORTS.smallPhone, insets: {top: 28, bottom: 16}},
  dark: {...PHONE, colorScheme: 'dark'},
  'large-text': {...PHONE, textScale: 2},
  tablet: {viewport: VIEWPORTS.tablet, insets: {top: 24, bottom: 20}},
  // Shows all of a screen that scrolls.
  tall: {...PHONE, viewport: {...VIEWPORTS.phone, height: 1700}},
};

const MAIN_SCENE_VARIANTS = ['phone', 'small', 'dark', 'large-text', 'tablet'];

function getVariantNames(scene) {
  return scene.variants ?? (scene.isMain ? MAIN_SCENE_VARIANTS : ['phone']);
}

module.exports = {VARIANTS, getVariantNames};
