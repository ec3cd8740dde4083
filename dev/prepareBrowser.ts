import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { TextInput } from 'react-native';

/** Supplies what a phone has and a browser lacks. */
export async function prepareBrowser(): Promise<void> {
  // The sheet library calls this on blur, and react-native-web has only its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // A desktop window shows the app as a phone-sized column.
  document.body.style.background = '#D8CCBA';
  document.getElementById('root')?.setAttribute('style', 'max-width: 430px; margin: 0 auto');

  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
}
