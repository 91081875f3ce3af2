const { existsSync } = require("node:fs");
const path = require("node:path");

const androidFile = "./google-services.json";
const iosFile = "./GoogleService-Info.plist";
const hasBothFiles = [androidFile, iosFile].every((file) => existsSync(path.join(__dirname, file)));

/** Null unless both files exist, because Firebase's plugins and build steps fail without them. */
exports.firebaseFiles = hasBothFiles ? { androidFile, iosFile } : null;
