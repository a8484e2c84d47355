// Embeds the alert tones and the Android status bar icon as native resources, where the system
// looks for them when it shows a notification. The expo-asset plugin does not accept WAV files.
const fs = require('node:fs');
const path = require('node:path');

const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

const ASSET_DIRECTORY = 'assets/alerts';
const ANDROID_RESOURCE_DIRECTORIES = { '.wav': 'raw', '.xml': 'drawable' };

function listAssetPaths(projectRoot) {
  const directory = path.join(projectRoot, ASSET_DIRECTORY);
  return fs.readdirSync(directory).map((fileName) => path.join(directory, fileName));
}

function copyAndroidResources(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  for (const assetPath of listAssetPaths(projectRoot)) {
    const directory = ANDROID_RESOURCE_DIRECTORIES[path.extname(assetPath)];
    if (!directory) continue;
    const resourceRoot = path.join(platformProjectRoot, 'app/src/main/res');
    fs.cpSync(assetPath, path.join(resourceRoot, directory, path.basename(assetPath)));
  }
  return config;
}

function addIosResources(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  IOSConfig.XcodeUtils.ensureGroupRecursively(config.modResults, 'Resources');
  for (const assetPath of listAssetPaths(projectRoot)) {
    if (path.extname(assetPath) !== '.wav') continue;
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: path.relative(platformProjectRoot, assetPath),
      groupName: 'Resources',
      project: config.modResults,
      isBuildFile: true,
    });
  }
  return config;
}

module.exports = function withAlertAssets(config) {
  return withXcodeProject(
    withDangerousMod(config, ['android', copyAndroidResources]),
    addIosResources,
  );
};
