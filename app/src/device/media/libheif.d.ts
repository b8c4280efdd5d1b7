// The package declares only its C bindings, not its JavaScript API.
declare module 'libheif-js/libheif-wasm/libheif-bundle.js' {
  interface HeifImage {
    is_primary: () => boolean;
    get_width: () => number;
    get_height: () => number;
    display: (target: ImageData, callback: (pixels: ImageData | null) => void) => void;
  }

  export default function createLibheif(): { HeifDecoder: new () => { decode: (bytes: Uint8Array) => HeifImage[] } };
}
