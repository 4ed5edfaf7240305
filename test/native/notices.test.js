const fs = require('node:fs');
const path = require('node:path');
const notices = require('../../src/app/legal/notices.json');
const { filesUnder } = require('./testing/project');

const SKIA_ARCHIVES = [
  'node_modules/react-native-skia-android/libs/arm64-v8a',
  'node_modules/react-native-skia-apple-ios/libs',
]
  .flatMap(filesUnder)
  .filter((file) => file.endsWith('.a') && !/simulator|maccatalyst/.test(file));

/** Skia's build names each object file after its library: `libpng.pngread.o`. */
const librariesIn = (archive) =>
  Array.from(
    fs.readFileSync(archive, 'latin1').matchAll(/[\n ](lib[\w-]+)\.[\w.-]+\.o[/\0]/g),
    ([, library]) => library,
  );

/** The notices that name a work, alone or in a list. */
const noticesOf = (work) =>
  notices.filter(({ works }) => works.some(({ name }) => name.split(/, | and /).includes(work)));

const licencesOf = (works) =>
  Object.fromEntries(
    works.map((work) => [
      work,
      noticesOf(work)
        .map(({ licence }) => licence)
        .join(),
    ]),
  );

test("every library in Skia's archives is credited under its licence", () => {
  const WORKS = {
    'libcpu-features': 'cpu-features',
    libdng_sdk: 'DNG SDK',
    libexpat: 'Expat',
    libfreetype2: 'FreeType',
    libharfbuzz: 'HarfBuzz',
    libicu_bidi: 'ICU',
    libjpeg: 'libjpeg-turbo',
    libjpeg12: 'libjpeg-turbo',
    libjpeg16: 'libjpeg-turbo',
    libpiex: 'piex',
    libwebp_sse41: 'libwebp',
    libwuffs: 'Wuffs',
    libzlib: 'zlib',
  };
  const works = [...new Set(SKIA_ARCHIVES.flatMap(librariesIn))].map((library) =>
    /^lib(sk|svg|jsonreader)/.test(library) ? 'Skia' : (WORKS[library] ?? library),
  );
  expect(licencesOf(works)).toEqual({
    'cpu-features': 'BSD-2-Clause',
    'DNG SDK': 'Acknowledgements',
    Expat: 'MIT',
    FreeType: 'Acknowledgements',
    HarfBuzz: 'MIT-Modern-Variant',
    ICU: 'Unicode-3.0',
    libgrapheme: 'ISC',
    'libjpeg-turbo': 'BSD-3-Clause',
    libpng: 'libpng-2.0',
    libwebp: 'BSD-3-Clause',
    piex: 'Apache-2.0',
    Skia: 'BSD-3-Clause',
    Wuffs: 'Apache-2.0',
    zlib: 'Zlib',
  });
});

test("each of React Native's third-party pods is credited under its licence", () => {
  const WORKS = { boost: 'Boost', DoubleConversion: 'double-conversion', 'RCT-Folly': 'Folly' };
  const works = fs
    .readdirSync('node_modules/react-native/third-party-podspecs')
    .filter((file) => file.endsWith('.podspec') && !file.startsWith('ReactNative'))
    .map((file) => path.basename(file, '.podspec'))
    .map((pod) => WORKS[pod] ?? pod);
  expect(licencesOf(works)).toEqual({
    Boost: 'BSL-1.0',
    'double-conversion': 'BSD-3-Clause',
    fast_float: 'MIT',
    fmt: 'MIT',
    Folly: 'Apache-2.0',
    glog: 'BSD-3-Clause',
  });
});

test.each([
  ['HarfBuzz', 'the following two paragraphs appear in all copies'],
  ['ICU', 'this copyright and permission notice appear in associated Documentation'],
  ['MMKV', 'Neither the name of the copyright holder'],
  ['OpenSSL', 'This product includes cryptographic software written by Eric Young'],
  ['SoLoader', 'Grant of Patent License'],
  ['FreeType', 'based in part on the work of the FreeType Team'],
  ['Independent JPEG Group', 'based in part on the work of the Independent JPEG Group'],
])("%s's notice has the words that its licence asks for", (work, words) => {
  expect(noticesOf(work).map(({ text }) => text)).toEqual([expect.stringContaining(words)]);
});

test('no text is stored twice', () => {
  expect(new Set(notices.map(({ text }) => text)).size).toBe(notices.length);
});
