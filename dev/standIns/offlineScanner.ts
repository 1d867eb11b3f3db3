import { prepareZXingModule } from "barcode-detector";
import wasmUri from "zxing-wasm/reader/zxing_reader.wasm";

// In a browser expo-camera fetches its decoder from a CDN unless it is given the bundled file.
prepareZXingModule({ overrides: { locateFile: () => wasmUri } });

export { scanner } from "../../src/device/scanner";
