const path = require("node:path");
const { getConfig } = require("expo/config");

const { name, slug, scheme, version } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: ["web"],
  web: { output: "single", favicon: "../assets/icon.png" },
};
