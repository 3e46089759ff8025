const createWatchTarget = require('../../scripts/appConfig/createWatchTarget');

module.exports = createWatchTarget({
  type: 'watch',
  name: 'PennyglassWatch',
  bundleIdentifier: '.watchkitapp',
  icon: '../../assets/icon.png',
});
