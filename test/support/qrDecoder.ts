import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

let initialization: Promise<unknown> | undefined;

async function initializeDecoder() {
  // Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
  const wasmBytes = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  const overrides = { wasmBinary: new Uint8Array(wasmBytes).buffer };
  // The module creates a UTF-16 decoder as it starts, which Expo's global TextDecoder refuses.
  const expoTextDecoder = globalThis.TextDecoder;
  Object.assign(globalThis, { TextDecoder });
  await prepareZXingModule({ overrides, fireImmediately: true });
  Object.assign(globalThis, { TextDecoder: expoTextDecoder });
}

/** Returns the text of the QR code in an encoded image, or `null`. Shares no code with the app. */
export async function decodeQrCode(imageBytes: Uint8Array): Promise<string | null> {
  await (initialization ??= initializeDecoder());
  const [result] = await readBarcodes(new Uint8Array(imageBytes), { formats: ['QRCode'] });
  return result?.text ?? null;
}

/** Recompresses an image as messengers do: to a long edge of 1280 px at JPEG quality 70. */
export function applyMessengerCompression(imageBytes: Uint8Array): Promise<Uint8Array> {
  return sharp(imageBytes)
    .resize(1280, 1280, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 70 })
    .toBuffer();
}
