import type * as Phone from './gallery';

function chooseFiles(multiple: boolean): Promise<File[]> {
  const settings = { type: 'file', accept: 'image/*', multiple, hidden: true };
  const input = Object.assign(document.createElement('input'), settings);
  // Safari may drop an input that is not in the page while its chooser is open.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  }).finally(() => input.remove());
}

/** A file that is no picture has no pixels, and fails by itself when it is compressed. */
function measure(file: File): Promise<Phone.GalleryPhoto> {
  const uri = URL.createObjectURL(file);
  const image = Object.assign(new Image(), { src: uri });
  return new Promise((resolve) => {
    image.onload = image.onerror = () =>
      resolve({ uri, fileBytes: file.size, pixels: image.naturalWidth * image.naturalHeight });
  });
}

// expo-image-picker's web code rejects a whole selection for one file that is no picture.
export const pickFromGallery: typeof Phone.pickFromGallery = async (limit) =>
  Promise.all((await chooseFiles(limit > 1)).map(measure));
