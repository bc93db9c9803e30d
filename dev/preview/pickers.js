const PHOTO_MAX_SIDE = 800;

function pickFile(accept) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept});
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function resizePhoto(file) {
  const bitmap = await createImageBitmap(file);
  const {width, height} = bitmap;
  const scale = Math.min(1, PHOTO_MAX_SIDE / Math.max(width, height));
  const canvas = new OffscreenCanvas(width * scale, height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.7});
}

/** A file chooser takes the camera's role, unless the site's camera is blocked. */
export const camera = {
  async takePhoto() {
    const {state} = await navigator.permissions.query({name: 'camera'});
    if (state === 'denied') {
      return {status: 'denied'};
    }
    const file = await pickFile('image/*');
    if (!file) {
      return {status: 'cancelled'};
    }
    return resizePhoto(file).then(
      photo => ({status: 'taken', uri: URL.createObjectURL(photo)}),
      () => ({status: 'unavailable'}),
    );
  },
};

export const documents = {
  async pickSpreadsheet() {
    const file = await pickFile('.csv,.txt,.xlsx');
    return file && {name: file.name, sizeBytes: file.size, formPart: file};
  },
};
