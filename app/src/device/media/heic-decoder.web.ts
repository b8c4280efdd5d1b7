import createLibheif from 'libheif-js/libheif-wasm/libheif-bundle.js';

/** Each call has its own WebAssembly instance, whose memory is freed with it. libheif applies the file's rotation. */
export function decodeHeic(bytes: Uint8Array): Promise<ImageData> {
  const images = new (createLibheif().HeifDecoder)().decode(bytes);
  const image = images.find((candidate) => candidate.is_primary()) ?? images[0];
  if (!image) throw new Error('The HEIC file has no image');
  return new Promise((resolve, reject) => {
    image.display(new ImageData(image.get_width(), image.get_height()), (pixels) =>
      pixels ? resolve(pixels) : reject(new Error('Failed to decode the HEIC image')),
    );
  });
}
