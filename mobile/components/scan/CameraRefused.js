import { cameraNeedsHttps, openSettings } from '../../device/host';
import { EmptyState } from '../ui/EmptyState.js';

export function CameraRefused({ onRetry }) {
  if (cameraNeedsHttps) {
    return (
      <EmptyState
        icon="lock-open-outline"
        title="The camera needs a secure address"
        message="Ask your administrator for the app’s https:// address. Until then, pick the machine by hand."
      />
    );
  }
  const [settings, action] = openSettings
    ? ['the phone’s settings', { label: 'Open settings', onPress: openSettings }]
    : ['the browser’s settings for this site', { label: 'Try again', onPress: onRetry }];
  return (
    <EmptyState
      icon="camera-outline"
      title="The camera is not allowed"
      message={`Allow it in ${settings} to scan labels, or pick the machine by hand.`}
      action={{ variant: 'outline', ...action }}
    />
  );
}
