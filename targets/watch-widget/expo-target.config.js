const createWatchTarget = require('../../scripts/appConfig/createWatchTarget');

module.exports = createWatchTarget({
  type: 'watch-widget',
  name: 'PennyglassWatchWidgets',
  // An extension's identifier must begin with that of the app that contains it.
  bundleIdentifier: '.watchkitapp.widgets',
});
