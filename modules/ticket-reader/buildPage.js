const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { gzipSync } = require('node:zlib');
const { buildSync } = require('esbuild');

const PAGE_PATH = path.join(__dirname, 'generated', 'reader.html');
const ENGINE = 'tesseract.js-core/tesseract-core-simd-lstm';

const packageFile = (name) => fs.readFileSync(require.resolve(name));

const languageData = (language) =>
  packageFile(`@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`);

const bundlePageCode = () =>
  buildSync({
    entryPoints: [path.join(__dirname, 'page', 'main.ts')],
    bundle: true,
    minify: true,
    write: false,
    // The first versions with WebAssembly SIMD, which the engine needs.
    target: ['safari16.4', 'chrome91'],
  }).outputFiles[0].text;

function securityPolicy(scripts) {
  const hashes = scripts.map(
    (script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  );
  return [
    "default-src 'none'",
    `script-src ${hashes.join(' ')} 'wasm-unsafe-eval'`,
    'img-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

function pageHtml() {
  const scripts = [packageFile(`${ENGINE}.js`).toString(), bundlePageCode()];
  const gzippedFiles = {
    engine: gzipSync(packageFile(`${ENGINE}.wasm`)),
    jpn: languageData('jpn'),
    eng: languageData('eng'),
  };
  return [
    '<!doctype html>',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${securityPolicy(scripts)}">`,
    '<title>Ticket reader</title>',
    ...Object.entries(gzippedFiles).map(
      ([id, bytes]) => `<script type="text/plain" id="${id}">${bytes.toString('base64')}</script>`,
    ),
    ...scripts.map((script) => `<script>${script}</script>`),
  ].join('\n');
}

/** Builds the reader's self-contained page and returns its path. */
function buildPage() {
  const html = pageHtml();
  if (fs.existsSync(PAGE_PATH) && fs.readFileSync(PAGE_PATH, 'utf8') === html) return PAGE_PATH;
  // Another bundler may be reading the page, and must never see half of it.
  const draft = `${PAGE_PATH}.${process.pid}`;
  fs.mkdirSync(path.dirname(PAGE_PATH), { recursive: true });
  fs.writeFileSync(draft, html);
  fs.renameSync(draft, PAGE_PATH);
  return PAGE_PATH;
}

module.exports = { buildPage };
