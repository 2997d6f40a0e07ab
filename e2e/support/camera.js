import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';

const FRAME = { width: 640, height: 480 };
const BACKDROP = '#808080';

/** What a camera sees of a label. `label` is the text of a QR code, an image such as a screenshot, or null. */
async function frameShowing(label) {
  if (label === null) return sharp({ create: { ...FRAME, channels: 3, background: BACKDROP } });
  const picture = Buffer.isBuffer(label) ? label : await QRCode.toBuffer(label, { margin: 8, width: 480 });
  return sharp(picture).resize({ ...FRAME, fit: 'contain', background: BACKDROP });
}

/** Writes a film of one label for Chromium's own camera feed. */
export async function writeCameraFile(file, label) {
  const brightness = await (await frameShowing(label)).greyscale().removeAlpha().raw().toBuffer();
  const noColour = Buffer.alloc(brightness.length / 2, 128);
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(file, Buffer.concat([Buffer.from(header), brightness, noColour]));
}

// Runs in the page. The browser still decides on permission; only the picture is replaced.
function replaceCameraPicture(size) {
  const devices = navigator.mediaDevices;
  if (!devices) return;
  const picture = new Image();
  window.setCameraFrame = (url) => (picture.src = url);

  const openCamera = devices.getUserMedia.bind(devices);
  devices.getUserMedia = async (constraints) => {
    for (const track of (await openCamera(constraints)).getTracks()) track.stop();
    picture.src = await window.getCameraFrame();
    const canvas = Object.assign(document.createElement('canvas'), size);
    const stream = canvas.captureStream();
    const timer = setInterval(() => {
      if (!stream.active) clearInterval(timer);
      canvas.getContext('2d').drawImage(picture, 0, 0);
    }, 50);
    return stream;
  };
}

/**
 * Gives a browser context a camera that can be moved from label to label, which Chromium's own feed
 * can't. Returns the function that moves it. The label stays in view across reloads.
 */
export async function addMovableCamera(context) {
  const asUrl = async (label) =>
    `data:image/png;base64,${(await (await frameShowing(label)).png().toBuffer()).toString('base64')}`;
  let frame = await asUrl(null);
  await context.exposeFunction('getCameraFrame', () => frame);
  await context.addInitScript(replaceCameraPicture, FRAME);

  return async (label) => {
    frame = await asUrl(label);
    for (const page of context.pages()) await page.evaluate((url) => window.setCameraFrame?.(url), frame);
  };
}
