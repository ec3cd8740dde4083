import {
  AndroidConfig,
  withAndroidManifest,
  withPlugins,
  withPodfile,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { insertBeforeLine } from './insertBeforeLine';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** The transport library finds its backend through this service, and drops events without one. */
export function removeTransportBackend(manifest: AndroidManifest): AndroidManifest {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
  );
  const attributes = { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' };
  application.service = [...otherServices, { $: attributes }];
  return AndroidConfig.Manifest.ensureToolsAvailable(manifest);
}

/** The pod's source exists only after `pod install`, so the edit runs in the `post_install` hook. */
export function addUploaderEditStep(podfile: string): string {
  return insertBeforeLine(podfile, {
    fileName: 'Podfile',
    tag: 'meetmark-ml-kit-uploads',
    anchor: /react_native_post_install\(/,
    comment: '#',
    lines: [
      "    uploader_script = File.join(__dir__, '..', 'plugins', 'disableTransportUploader.js')",
      "    system('node', uploader_script, installer.sandbox.root.to_s, exception: true)",
    ],
  });
}

const withoutAndroidBackend: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults = removeTransportBackend(modConfig.modResults);
    return modConfig;
  });

const withoutIosUploader: ConfigPlugin = (config) =>
  withPodfile(config, (modConfig) => {
    modConfig.modResults.contents = addUploaderEditStep(modConfig.modResults.contents);
    return modConfig;
  });

/** ML Kit has no opt-out for usage statistics, so this disables the library that uploads them. */
const withoutMlKitUploads: ConfigPlugin = (config) =>
  withPlugins(config, [withoutAndroidBackend, withoutIosUploader]);

export default withoutMlKitUploads;
