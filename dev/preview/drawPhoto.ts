import type { Photo } from '../../src/services';
import type { PhotoSource } from '../fakes/photos';

const PHOTO_SIZE = 900;

function drawPortrait(
  context: CanvasRenderingContext2D,
  centerX: number,
  centerY: number,
  radius: number
) {
  context.fillStyle = '#41557a';
  context.beginPath();
  context.arc(centerX, centerY + radius * 3, radius * 1.8, Math.PI, 0);
  context.fill();
  context.fillStyle = '#d9b08f';
  context.beginPath();
  context.ellipse(centerX, centerY, radius, radius * 1.25, 0, 0, 2 * Math.PI);
  context.fill();
}

function drawDocument(context: CanvasRenderingContext2D) {
  context.fillStyle = '#e3e8f0';
  context.beginPath();
  context.roundRect(220, 305, 460, 290, 20);
  context.fill();
  drawPortrait(context, 315, 430, 38);
  context.fillStyle = '#41557a';
  context.font = 'bold 28px Roboto, sans-serif';
  context.fillText('SPECIMEN', 420, 380);
  context.fillStyle = '#a3aec2';
  [220, 170, 200, 130].forEach((width, index) =>
    context.fillRect(420, 412 + index * 36, width, 14)
  );
}

/** Draws a selfie for the front camera, and otherwise an identity document. */
export function drawPhoto(source: PhotoSource): Photo {
  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_SIZE;
  canvas.height = PHOTO_SIZE;
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#4a4640';
  context.fillRect(0, 0, PHOTO_SIZE, PHOTO_SIZE);
  if (source === 'front') {
    drawPortrait(context, 450, 420, 160);
  } else {
    drawDocument(context);
  }
  const mimeType = source === 'library' ? 'image/png' : 'image/jpeg';
  return { uri: canvas.toDataURL(mimeType), mimeType };
}
