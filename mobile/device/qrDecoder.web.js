import { setZXingModuleOverrides } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, expo-camera fetches its decoder from a CDN, and with no signal it never reads a code.
setZXingModuleOverrides({ locateFile: () => Asset.fromModule(decoder).uri });
