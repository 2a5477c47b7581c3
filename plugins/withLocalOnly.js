const { CodeGenerator, withAppDelegate, withEntitlementsPlist } = require('expo/config-plugins');

// The database and the media are all in the document folder, and the flag covers what is inside it.
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var localOnly = URLResourceValues()
    localOnly.isExcludedFromBackup = true
    try? documents.setResourceValues(localOnly)`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withoutICloudBackup = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'sundayleaf-no-icloud-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/**
 * expo-notifications asks for remote push, and our one reminder is local.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/**
 * List it first: plugins' changes are applied last to first, and this one undoes another's.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withoutPush(withoutICloudBackup(config));
