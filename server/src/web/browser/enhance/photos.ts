const JPEG_QUALITY = 0.82;

async function shrink(photo: File, longestSide: number): Promise<File> {
  const bitmap = await createImageBitmap(photo);
  const scale = Math.min(
    1,
    longestSide / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  const pen = canvas.getContext('2d')!;
  // JPEG would turn a transparent ground black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const jpeg = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  );
  return jpeg && jpeg.size < photo.size
    ? new File([jpeg], photo.name, { type: jpeg.type })
    : photo;
}

/** A file the browser cannot read goes as it is, for the server to judge. */
export async function shrinkPhotos(
  form: HTMLFormElement,
  longestSide: number,
): Promise<void> {
  const input = form.querySelector<HTMLInputElement>('[type=file]')!;
  const shrunk = new DataTransfer();
  for (const photo of input.files!) {
    shrunk.items.add(await shrink(photo, longestSide).catch(() => photo));
  }
  input.files = shrunk.files;
}
