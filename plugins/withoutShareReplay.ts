import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

import { insertBeforeLine } from './insertBeforeLine';

export function addShareReplayGuard(mainActivity: string): string {
  return insertBeforeLine(mainActivity, {
    fileName: 'MainActivity.kt',
    tag: 'meetmark-share-replay',
    anchor: /super\.onCreate\(null\)/,
    comment: '//',
    lines: [
      '    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0',
      '    if (intent.action == android.content.Intent.ACTION_SEND && (savedInstanceState != null || isFromRecents)) {',
      '      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)',
      '    }',
    ],
  });
}

/**
 * Android recreates an activity with the intent that first started it, so a shared photo would
 * open a second card after process death. The guard cannot be part of the expo-share-intent patch:
 * MainActivity passes `null` instead of `savedInstanceState` to every library.
 */
const withoutShareReplay: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = addShareReplayGuard(modConfig.modResults.contents);
    return modConfig;
  });

export default withoutShareReplay;
