const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const read = (file) => fs.readFileSync(file, 'utf8');

const filesUnder = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .map((file) => path.join(folder, file))
    .filter((file) => fs.statSync(file).isFile());

/** Runs one of the installed packages' scripts, and returns what it prints. */
const run = (script, ...args) =>
  execFileSync(process.execPath, [`node_modules/${script}`, ...args], { encoding: 'utf8' });

/** What CocoaPods and Gradle are told to link, by package name. */
const autolinked = () => JSON.parse(run('react-native/cli.js', 'config')).dependencies;

module.exports = { autolinked, filesUnder, read, run };
