import { act, waitFor } from '@testing-library/react-native';
import { createPermissionHook } from 'expo-modules-core';
import { useEffect } from 'react';
import { View } from 'react-native';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const NOT_ASKED = { status: 'undetermined', granted: false, canAskAgain: true };

const openViews = new Set();
let permission;
let answerToRequest;
let crash;

const readPermission = async () => permission;
const requestPermission = async () => (permission = answerToRequest);

function CameraView(props) {
  if (crash) throw crash;
  useEffect(() => {
    openViews.add(props);
    return () => openViews.delete(props);
  }, [props]);
  return <View testID="camera" {...props} />;
}

/** Stands in for expo-camera, with Expo's own permission hook. */
export const cameraModule = {
  CameraView,
  Camera: { getCameraPermissionsAsync: readPermission, requestCameraPermissionsAsync: requestPermission },
  useCameraPermissions: createPermissionHook({
    getMethod: readPermission,
    requestMethod: requestPermission,
  }),
};

export const camera = {
  /** A new install: not asked yet, and the user will allow it. */
  reset() {
    permission = NOT_ASKED;
    answerToRequest = GRANTED;
    crash = null;
  },
  /** The view throws this as it is drawn, until it is given null. */
  crashWith(error) {
    crash = error;
  },
  deny() {
    permission = answerToRequest = DENIED;
  },
  allow() {
    permission = answerToRequest = GRANTED;
  },
  isOpen: () => openViews.size > 0,
  /** Waits for a scanner, then reports this text `times` times with no render between, as a real one can. */
  async show(data, { times = 1 } = {}) {
    await waitFor(() => expect(camera.isOpen()).toBe(true));
    await act(async () => {
      for (let event = 0; event < times; event++) {
        for (const view of openViews) view.onBarcodeScanned?.({ type: 'qr', data });
      }
    });
  },
};
