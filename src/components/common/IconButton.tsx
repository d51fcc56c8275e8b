/** A button that shows only an icon. */

import { StyleSheet } from 'react-native';

import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    color: string;
    size?: number;
    onPress: () => void;
}

export default function IconButton({ icon, label, color, size, onPress }: IconButtonProps) {
    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.button}>
            <Icon name={icon} color={color} size={size} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
});
