/** Imports point down this list. A type-only import may point up. */
const layers = ['navigation', 'screens', 'components', 'hooks', 'core', 'services', 'domain'];

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {patterns: [{group: ['**/dev/**'], message: 'Only dev/ and tests import dev/.'}, ...patterns]},
  ],
});

const screenGroups = require('node:fs').readdirSync(`${__dirname}/src/screens`);

function getLayerPatterns(layer) {
  const upperLayers = layers.slice(0, layers.indexOf(layer));
  const patterns = upperLayers.map(upperLayer => ({
    group: [`../**/${upperLayer}`],
    allowTypeImports: true,
    message: `${layer} is below ${upperLayer}.`,
  }));
  if (layer === 'domain' || layer === 'core') {
    patterns.push({
      group: ['react', 'react-native', 'react-redux'],
      allowTypeImports: true,
      message: `${layer} runs without React.`,
    });
  }
  if (layer === 'domain') {
    patterns.push({group: ['@reduxjs/*'], message: 'domain runs without Redux.'});
  }
  return patterns;
}

const tests = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['*.generated.ts', '/build', '/server', '/android', '/ios'],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/consistent-type-imports': ['error', {disallowTypeAnnotations: false}],
      },
    },
    {files: ['src/**'], excludedFiles: tests, rules: {'no-console': 'error', ...restrictImports()}},
    ...layers.map(layer => ({
      files: [`src/${layer}/**`],
      excludedFiles: tests,
      rules: restrictImports(...getLayerPatterns(layer)),
    })),
    ...screenGroups.map(group => ({
      files: [`src/screens/${group}/*`],
      excludedFiles: tests,
      rules: restrictImports(...getLayerPatterns('screens'), {
        group: screenGroups.map(otherGroup => `../${otherGroup}/**`),
        message: 'One screen group does not import another.',
      }),
    })),
    {files: ['dev/**', 'e2e/**', '*.js'], env: {node: true}},
    {files: ['dev/testing/**', 'e2e/reliability/**'], env: {jest: true}},
  ],
};
