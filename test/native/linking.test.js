const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const manifest = require('../../package.json');
const { autolinked, filesUnder, read, run } = require('./testing/project');

const linked = autolinked();
const linkedOn = (platform) =>
  Object.keys(linked)
    .filter((name) => linked[name].platforms[platform])
    .sort();

const withNativeCode = Object.keys(manifest.dependencies)
  .filter((name) => name !== 'react-native')
  .filter((name) => fs.readdirSync(`node_modules/${name}`).some((file) => /\.podspec$/.test(file)))
  .sort();

test('every native dependency autolinks, and Expo only on iOS', () => {
  expect(withNativeCode).toContain('@shopify/react-native-skia');
  expect(linkedOn('ios')).toEqual(withNativeCode);
  expect(linkedOn('android')).toEqual(withNativeCode.filter((name) => name !== 'expo'));
});

test("Expo's layer links burnt and nothing else", () => {
  const { modules } = JSON.parse(run('expo/bin/autolinking', 'resolve', '-p', 'apple', '--json'));
  expect(modules.map(({ packageName }) => packageName).sort()).toEqual([
    'burnt',
    'expo',
    'expo-modules-core',
    'expo-modules-jsi',
  ]);
});

test("every React Native class that Android code imports is in this version's source", () => {
  const declared = new Set();
  for (const file of filesUnder('node_modules/react-native/ReactAndroid/src/main/java')) {
    const source = read(file);
    const inPackage = /^package ([\w.]+)/m.exec(source)?.[1];
    for (const [, name] of source.matchAll(
      /^(?:@\w+ )*public .*?(?:class|interface|object|enum) ([A-Z]\w*)/gm,
    )) {
      declared.add(`${inPackage}.${name}`);
    }
  }
  const folders = linkedOn('android').map((name) => linked[name].platforms.android.sourceDir);
  const imported = [...folders, 'android/app']
    .flatMap((folder) => filesUnder(`${folder}/src/main/java`))
    .flatMap(
      (file) => read(file).match(/(?<=^import )com\.facebook\.react[a-z0-9.]*\.[A-Z]\w+/gm) ?? [],
    );
  const isGenerated = (name) => /\.viewmanagers\.|\.PackageList$|EntryPoint$/.test(name);

  expect(imported.length).toBeGreaterThan(100);
  expect(
    [...new Set(imported)].filter((name) => !declared.has(name) && !isGenerated(name)),
  ).toEqual([]);
});

describe('codegen', () => {
  const out = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'));
  const generated = (name) =>
    read(filesUnder(out).find((file) => file.endsWith(path.normalize(name))));

  beforeAll(() => {
    run('react-native/scripts/generate-codegen-artifacts.js', '-p', '.', '-t', 'all', '-o', out);
  });
  afterAll(() => fs.rmSync(out, { recursive: true }));

  test("the accelerometer's Objective-C matches its spec and is registered", () => {
    const source = read('ios/DiceRoller/DiceAccelerometer.mm');
    const header = generated('DiceSpecs/DiceSpecs.h');
    const methods = /@protocol NativeAccelerometerSpec.*?@end/s.exec(header)[0].match(/^- [^;]+/gm);
    expect(methods).toHaveLength(3);
    for (const method of methods) expect(source).toContain(`${method}\n{`);
    for (const name of source.match(/NativeAccelerometer\w+|emitOn\w+/g))
      expect(header).toContain(name);
    expect(generated('RCTModuleProviders.mm')).toContain('@"Accelerometer": @"DiceAccelerometer"');
  });

  test("the accelerometer's Kotlin matches its spec and is registered", () => {
    const folder = 'android/app/src/main/java/app/polyhedral/dice';
    const source = read(`${folder}/AccelerometerModule.kt`);
    const spec = generated('NativeAccelerometerSpec.java');
    const methods = [...spec.matchAll(/abstract \w+ (\w+)\((?:double (\w+))?\)/g)];
    expect(methods).toHaveLength(3);
    for (const [, name, number] of methods) {
      expect(source).toContain(`override fun ${name}(${number ? `${number}: Double` : ''})`);
    }
    expect(source).toContain(
      `import ${/^package ([\w.]+)/m.exec(spec)[1]}.NativeAccelerometerSpec`,
    );
    expect(spec).toContain(/emitOn\w+/.exec(source)[0]);
    expect(read(`${folder}/MainApplication.kt`)).toContain('add(AccelerometerPackage())');
  });
});
