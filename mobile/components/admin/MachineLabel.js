import { labelPayload } from '@eqi/core/labels';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { layout } from '../../styles/theme.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';

const SIZE = 200;
// Readers need four blank modules all round, and this code is 21 modules wide.
const QUIET_ZONE = (SIZE / 21) * 4;

/** A machine's QR code, which another phone can scan from the screen. */
export function MachineLabel({ machine }) {
  const payload = labelPayload(machine.qr_code);
  return (
    <Card>
      <View accessible role="img" aria-label={`QR code of ${machine.mgmt_no}`} style={styles.code}>
        <QRCode value={payload} size={SIZE} quietZone={QUIET_ZONE} ecl="M" />
      </View>
      <Text variant="label" selectable style={layout.centredText}>
        {payload}
      </Text>
      <Text variant="hint" style={layout.centredText}>
        Scan it from this screen, or print labels from Forms in the web app.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'center' } });
