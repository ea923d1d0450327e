import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Forbids production files under `directory` from importing the named workspaces. */
function restrictImports(directory, workspaces, extraPatterns = []) {
  const names = workspaces.join('|');
  const workspacePattern = {
    regex: `^(@rowpad/|(\\.\\./)+)(${names})(/|$)`,
    message: `${directory}/ must not import ${workspaces.join(', ')}.`,
  };
  const testingPattern = { regex: '(^|/)testing/', message: 'testing/ is for tests only.' };
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [workspacePattern, testingPattern, ...extraPatterns] },
      ],
    },
  };
}

const barrelPattern = {
  regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import by path: Metro bundles the whole of a barrel file.',
};
const reactPattern = {
  regex: '^(react|react-native|expo(-.*)?)$',
  message: 'mobile/sync/ runs without React and the platform.',
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', 'dev/.data']),
  expoConfig,
  {
    // TypeScript checks imports, and these rules parse every dependency to repeat that.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  // Vitest reads a fixture's dependencies from its destructured first parameter, even if empty.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports('protocol', ['mobile', 'connector', 'dev']),
  restrictImports('connector', ['mobile', 'dev'], [{ regex: '^@/', message: '@/ is mobile/.' }]),
  restrictImports('mobile', ['connector', 'dev'], [barrelPattern]),
  restrictImports('mobile/sync', ['connector', 'dev'], [barrelPattern, reactPattern]),
]);
