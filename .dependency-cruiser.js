// A layer may import itself and the layers after it.
const LAYERS = [
  "app",
  "screens",
  "components",
  "hooks",
  "services",
  "database",
  "domain",
  "validation",
  "types",
  "(theme|utils)",
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `no-upward-import-from-${layer}`,
  from: { path: `^src/${layer}/` },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join("|")})/` },
}));

const rules = [
  ...layerRules,
  { name: "no-cycle", from: {}, to: { circular: true } },
  {
    name: "no-development-code-in-production",
    from: { path: "^(index\\.ts|src/|modules/)" },
    to: { path: "^(dev|test)/" },
  },
  {
    name: "adapters-only-from-entry-points",
    from: { path: "^src/", pathNot: "^src/adapters/" },
    to: { path: "^(src/adapters|modules)/" },
  },
  {
    name: "adapters-import-only-types-theme-and-utils",
    from: { path: "^src/adapters/" },
    to: { path: "^src/", pathNot: "^src/(adapters|types|theme|utils)/" },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: "error" })),
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "\\.test\\.tsx?$|^dev/(dist|\\.expo)/" },
    tsPreCompilationDeps: true,
  },
};
