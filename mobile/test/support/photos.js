// The phone's files, picture picker and image tools. A file is a record of what a picture is like.
import { act, waitFor } from '@testing-library/react-native';
import { cameraModule } from './camera.js';

const CACHE = 'file:///cache';
const files = new Map();
const openPickers = [];
let documents, interrupted, isFull;
let count = 0;

function cached(picture) {
  const uri = `${CACHE}/${++count}.jpg`;
  files.set(uri, { ...picture, lastModified: Date.now() });
  return { uri };
}

const urisIn = (folder) => [...files.keys()].filter((uri) => uri.startsWith(`${folder}/`));

function rename(from, to) {
  files.set(to, files.get(from));
  files.delete(from);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }
}

class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  get lastModified() {
    return files.get(this.uri).lastModified;
  }
  async move(destination) {
    if (isFull) throw new Error('No space left');
    rename(this.uri, destination.uri);
  }
  delete() {
    files.delete(this.uri);
  }
}

class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return urisIn(this.uri).map((uri) => new File(uri));
  }
}

export const fileSystemModule = {
  File,
  Directory,
  Paths: {
    get document() {
      return new Directory(documents);
    },
  },
};

// As on both platforms, a picture is turned by its EXIF orientation as it is loaded.
function manipulate(uri) {
  const { width, height, orientation, isCorrupt } = files.get(uri);
  let size = orientation === 6 ? { width: height, height: width } : { width, height };
  const context = {
    release() {},
    resize(to) {
      size = to;
      return context;
    },
    async renderAsync() {
      if (isCorrupt) throw new Error('Could not load the image');
      const drawn = size;
      return { ...drawn, release() {}, saveAsync: async ({ format }) => cached({ ...drawn, format }) };
    },
  };
  return context;
}

export const manipulatorModule = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };

const openPicker = () => new Promise((resolve) => openPickers.push(resolve));
const resultOf = (pictures) => ({
  canceled: pictures.length === 0,
  assets: pictures.length > 0 ? pictures.map(cached) : null,
});

export const pickerModule = {
  requestCameraPermissionsAsync: cameraModule.Camera.requestCameraPermissionsAsync,
  launchCameraAsync: openPicker,
  launchImageLibraryAsync: openPicker,
  getPendingResultAsync: async () => interrupted.shift() ?? null,
};

export const PORTRAIT = { width: 4000, height: 3000, orientation: 6 };

export const photos = {
  reset() {
    files.clear();
    openPickers.length = 0;
    [documents, interrupted, isFull] = ['file:///install-1/documents', [], false];
  },
  waitForPicker: () => waitFor(() => expect(openPickers).not.toEqual([])),
  /** Waits for the camera or library, and closes it with these pictures. With none it is cancelled. */
  async give(...pictures) {
    await photos.waitForPicker();
    await act(async () => openPickers.shift()(resultOf(pictures)));
  },
  /** The app is ended behind the open camera, and the system keeps the picture for its next start. */
  async giveAfterKill(picture) {
    await photos.waitForPicker();
    openPickers.length = 0;
    interrupted = [resultOf([picture])];
  },
  /** An update moves the documents folder, and the cache is emptied. */
  updateApp() {
    const moved = 'file:///install-2/documents';
    for (const uri of urisIn(documents)) rename(uri, uri.replace(documents, moved));
    for (const uri of urisIn(CACHE)) files.delete(uri);
    documents = moved;
  },
  fillDisk() {
    isFull = true;
  },
  /** The pictures in the documents folder. */
  kept: () => urisIn(documents).map((uri) => ({ uri, ...files.get(uri) })),
};
