const axe = require('axe-core');

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  ':is([role][tabindex="0"], button, input, textarea):not([aria-hidden="true"] *)';
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];
const RAW_VALUE_PATTERNS = [
  /\b(undefined|null|NaN|Invalid date)\b|\[object /,
  /\b[0-9a-f]{8}-[0-9a-f]{4}-/, // UUID
  /\b\d{4}-\d\d-\d\d/, // ISO date
  /\b[a-z]+_[a-z]+\b/, // enum value or error code
];

/** Lists text whose contrast is below WCAG AA, and controls with no accessible name. */
async function findAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({content: axe.source});
  }
  const {violations} = await page.evaluate(
    runOnly => window.axe.run('#root', {runOnly, resultTypes: ['violations']}),
    AXE_RULES,
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, any}) => {
      const text = html.replace(/ (class|style)="[^"]*"/g, '');
      return `${id}: ${text}: ${any[0].message}`;
    }),
  );
}

/** Lists the controls that are narrower or lower than MIN_TARGET_SIZE, with their `hitSlop`. */
async function findSmallTargets(page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(elements =>
      elements.map(element => {
        const slop = window.findReactProp(element, 'hitSlop') ?? 0;
        const getSlop = side => (slop[side] ?? Number(slop)) || 0;
        return {
          name: element.ariaLabel ?? element.innerText,
          width: element.offsetWidth + getSlop('left') + getSlop('right'),
          height: element.offsetHeight + getSlop('top') + getSlop('bottom'),
        };
      }),
    );
  return targets
    .filter(({width, height}) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({name, width, height}) => `target "${name}" is ${width} × ${height}`);
}

/** Lists the lines of visible text that hold a value not meant for users. */
async function findRawValues(page) {
  const text = await page.locator('#root').innerText();
  return text
    .split('\n')
    .filter(line => RAW_VALUE_PATTERNS.some(pattern => pattern.test(line)))
    .map(line => `raw value in "${line}"`);
}

/** Returns the faults of the page that can be measured. */
async function inspectPage(page) {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
    ...(await findRawValues(page)),
  ];
}

module.exports = {inspectPage};
