/** The folders of `src` that each one may import. A folder may always import itself. */
const LAYERS = {
  dice: [],
  physics: [],
  skins: [],
  shake: [],
  legal: [],
  roll: ['dice', 'physics'],
  feedback: ['roll'],
  render: ['dice', 'physics', 'roll', 'skins'],
  stage: ['dice', 'physics', 'roll'],
  ui: ['dice'],
  tray: ['dice', 'physics', 'roll', 'skins', 'render', 'stage', 'ui'],
  platform: ['roll', 'feedback', 'shake', 'ui'],
  ads: ['ui'],
  payments: ['platform'],
  stores: ['dice', 'roll', 'skins', 'stage', 'platform'],
  purchase: ['payments', 'platform', 'stores'],
  root: ['roll', 'feedback', 'stage', 'platform', 'payments', 'stores', 'purchase'],
};

/** These run in plain Node, and some on the UI thread, so they import no UI library. */
const PLAIN = 'dice|physics|skins|shake|roll|feedback|render|stage|payments|stores|purchase';

const TESTS = '\\.test\\.tsx?$|/testing/';

const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    ...Object.entries(LAYERS).map(([folder, below]) =>
      rule(
        `${folder}-imports-only-its-layers`,
        { path: `^src/${folder}/`, pathNot: TESTS },
        { path: '^src/', pathNot: `^src/(${[folder, ...below].join('|')})/` },
      ),
    ),
    rule(
      'plain-code-imports-no-ui-library',
      { path: `^src/(${PLAIN})/`, pathNot: TESTS },
      {
        path: 'node_modules/(react|@react|@shopify|mobx-react)',
        dependencyTypesNot: ['type-only'],
      },
    ),
    rule(
      'stores-are-handed-their-services',
      { path: '^src/(stores|purchase|payments)/', pathNot: TESTS },
      { path: '^src/platform/', pathNot: 'services\\.ts$' },
    ),
    rule('only-the-contract-is-shared', { path: '^(server|contract)/' }, { path: '^src/' }),
    rule(
      'the-app-imports-no-server',
      { path: '^(src|web)/', pathNot: TESTS },
      { path: '^server/' },
    ),
    rule(
      'no-test-code-ships',
      { pathNot: TESTS },
      { path: `${TESTS}|localPaymentService`, pathNot: 'node_modules' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
