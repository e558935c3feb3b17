import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Takes back the push entitlement that expo-notifications and expo-widgets add, and expo-task-manager's
 * background fetch. Mods run in reverse order, so this plugin has to be listed first.
 */
const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });
};

export default withoutUnusedCapabilities;
