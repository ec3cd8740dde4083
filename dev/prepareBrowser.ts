import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { BackHandler, TextInput } from 'react-native';

/** Makes Escape act as Android's back button: the latest handler that returns true wins. */
function mapEscapeToBackButton() {
  let handlers: (() => unknown)[] = [];
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => unknown) {
      handlers = [handler, ...handlers];
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    },
  });
  document.addEventListener(
    'keyup',
    ({ key }) => key === 'Escape' && handlers.some((handler) => handler()),
    true,
  );
}

/** Supplies what a phone has and a browser lacks. */
export async function prepareBrowser(): Promise<void> {
  mapEscapeToBackButton();

  // The sheet library calls this on blur, and react-native-web has only its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // A browser scrolls the page to a field that takes the focus while its sheet is still sliding in.
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusInPlace() {
    focus.call(this, { preventScroll: true });
  };

  // A desktop window shows the app as a phone-sized column.
  document.body.style.background = '#D8CCBA';
  document.getElementById('root')?.setAttribute('style', 'max-width: 430px; margin: 0 auto');

  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
}
