import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../styles/theme.js';

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export function Icon({ name, size = 22, color = colors.primary }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
