const appConfig = require("../../packages/app/app.json");

// The app's own configuration, with its relative paths resolved from this directory.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll('"./', '"../../packages/app/'));
