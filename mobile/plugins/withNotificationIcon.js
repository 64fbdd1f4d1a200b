const {cp} = require('node:fs/promises');
const path = require('node:path');
const {withDangerousMod} = require('expo/config-plugins');

/** Copies the status-bar icon into the Android project, where notifee finds it as `ic_notification`. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async modConfig => {
      const {projectRoot, platformProjectRoot} = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'assets/notification-icon.xml'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable/ic_notification.xml'),
      );
      return modConfig;
    },
  ]);
};
