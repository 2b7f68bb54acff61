const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const TEST_FILES = ["test/**", "**/*.test.{ts,tsx}"];
const DOM_GLOBALS = ["window", "document", "navigator", "location", "localStorage", "alert"];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "server", "android", "ios", "test-results"]),
  expoConfig,
  {
    rules: {
      curly: "error",
      "import/no-duplicates": ["error", { "prefer-inline": true }],
      // tsc checks imports, and follows the re-exports that this rule misses.
      "import/namespace": "off",
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "parent", "sibling"],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
          named: true,
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["index.ts", "{src,dev,modules}/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "**/*.config.ts"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
      "import/no-default-export": "error",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", ...DOM_GLOBALS, "__DEV__"],
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Alert", "Image", "Modal", "TouchableOpacity"],
          message: "Use Dialog, Sheet, expo-image or Pressable.",
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "Browser-specific code belongs in dev/.",
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, setTimeZone: "readonly" } } },
]);
