const NAME_KEY_PATTERN = /^(name|title|address|email|\w+(Name|Title))$/;
const SUFFIX = ' Featherstonehaugh-Montgomery of the north annex';

/** Returns a set that fills with the names, titles and addresses in the page's API responses. */
function collectNames(page) {
  const names = new Set();
  const addName = (key, value) => {
    if (NAME_KEY_PATTERN.test(key) && typeof value === 'string' && value) {
      names.add(value);
    }
    return value;
  };
  page.on('response', async response => {
    if (response.headers()['content-type']?.startsWith('application/json')) {
      // The body is gone if the page closes first.
      JSON.parse(await response.text().catch(() => 'null'), addName);
    }
  });
  return names;
}

/** Lengthens each of `names` wherever the page shows it. Returns the function that undoes it. */
async function lengthenNames({page, names}) {
  const restoreHandle = await page.evaluateHandle(
    ([nameList, suffix]) => {
      const walker = document.createTreeWalker(
        document.getElementById('root'),
        NodeFilter.SHOW_TEXT,
      );
      const textsByNode = new Map();
      while (walker.nextNode()) {
        const node = walker.currentNode;
        const name = nameList.find(item => node.data.includes(item));
        if (name) {
          textsByNode.set(node, node.data);
          node.data = node.data.replace(name, name + suffix);
        }
      }
      return () => textsByNode.forEach((text, node) => (node.data = text));
    },
    [[...names].sort((left, right) => right.length - left.length), SUFFIX],
  );
  return () => restoreHandle.evaluate(restore => restore());
}

module.exports = {collectNames, lengthenNames};
