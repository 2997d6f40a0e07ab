import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { CameraRefused } from '../components/scan/CameraRefused.js';
import { Viewfinder } from '../components/scan/Viewfinder.js';
import { Button } from '../components/ui/Button.js';
import { Loading } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';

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
      {isDenied ? <CameraRefused onRetry={requestPermission} /> : <Loading label="Starting the camera…" />}
    </Screen>
  );
}
