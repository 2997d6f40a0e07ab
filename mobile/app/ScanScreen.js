import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { Viewfinder } from '../components/scan/Viewfinder.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState, Loading } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { openSettings } from '../device/host';

const ASK_AT_ONCE = { request: true };

export function ScanScreen({ navigation }) {
  const [permission, requestPermission, readPermission] = useCameraPermissions(ASK_AT_ONCE);
  const isDenied = permission?.granted === false;
  const pickByHand = () => navigation.navigate('MachinePicker');

  // The worker may come back from the settings with the camera allowed.
  useEffect(() => {
    if (!isDenied) return undefined;
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && readPermission());
    return () => foreground.remove();
  }, [isDenied, readPermission]);

  if (permission?.granted) {
    return (
      <Screen title="Scan QR" scroll={false}>
        <Viewfinder onPickByHand={pickByHand} />
      </Screen>
    );
  }
  return (
    <Screen title="Scan QR" footer={<Button label="Pick from list" icon="list" onPress={pickByHand} />}>
      {isDenied ? (
        <EmptyState
          icon="camera-outline"
          title="The camera is not allowed"
          message={`Allow it in ${openSettings ? 'the phone’s settings' : 'the browser’s settings for this site'} to scan labels, or pick the machine by hand.`}
          action={{
            variant: 'outline',
            ...(openSettings
              ? { label: 'Open settings', onPress: openSettings }
              : { label: 'Try again', onPress: requestPermission }),
          }}
        />
      ) : (
        <Loading label="Starting the camera…" />
      )}
    </Screen>
  );
}
