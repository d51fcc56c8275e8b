/** A decorative icon. The control or text beside it provides the accessible name. */

import Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    color: string;
    size?: number;
}

export default function Icon({ name, color, size = 20 }: IconProps) {
    return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
