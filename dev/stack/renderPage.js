const fs = require('node:fs');
const path = require('node:path');
const {PROJECT_ROOT} = require('./settings');

function readAssetAsBase64(name) {
  return fs.readFileSync(path.join(PROJECT_ROOT, 'src/assets', name), 'base64');
}

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderFontFace(name, weight) {
  const data = readAssetAsBase64(`fonts/Poppins-${name}.ttf`);
  return `@font-face { font-family: Poppins; font-weight: ${weight}; src: url(data:font/ttf;base64,${data}) }`;
}

/** The frame of the identity provider's and the mail sink's pages. */
function renderPage({title, subtitle, bodyHtml}) {
  const logoUrl = `data:image/svg+xml;base64,${readAssetAsBase64('logo.svg')}`;
  return `<!DOCTYPE html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="${logoUrl}">
<title>${escapeHtml(title)}</title>
<style>
${renderFontFace('Regular', 400)}
${renderFontFace('SemiBold', 600)}
${fs.readFileSync(path.join(__dirname, 'page.css'), 'utf8')}
</style>
<header>
  <img src="${logoUrl}" alt="" width="44" height="44">
  <div><h1>${escapeHtml(title)}</h1>${escapeHtml(subtitle)}</div>
</header>
<main>${bodyHtml}</main>
</html>`;
}

function sendHtml(response, html) {
  response.writeHead(200, {'Content-Type': 'text/html; charset=utf-8'});
  response.end(html);
}

module.exports = {escapeHtml, renderPage, sendHtml};
