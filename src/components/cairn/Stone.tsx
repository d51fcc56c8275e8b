/** One shaded stone, drawn at its position in the cairn's view box. */

import { memo, useId } from 'react';
import Svg, {
    Circle,
    ClipPath,
    Defs,
    Ellipse,
    G,
    LinearGradient,
    Path,
    Pattern,
    RadialGradient,
    Stop,
} from 'react-native-svg';

import { sceneLighting, stoneColors } from '../../theme';
import { CAIRN_VIEW_BOX_SIZE, type StoneShape } from './stoneShapes';

const { highlight, shadow } = sceneLighting;

interface StoneProps {
    shape: StoneShape;
    isGrey: boolean;
    hasGroundShadow: boolean;
    hasStoneAbove: boolean;
}

export default memo(function Stone({ shape, isGrey, hasGroundShadow, hasStoneAbove }: StoneProps) {
    const id = useId();
    const [lightColor, midColor, darkColor] = stoneColors[isGrey ? 'grey' : shape.material];
    return (
        <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${CAIRN_VIEW_BOX_SIZE} ${CAIRN_VIEW_BOX_SIZE}`}
        >
            <Defs>
                <LinearGradient id={`${id}body`} x1="0.3" y1="0" x2="0.6" y2="1">
                    <Stop offset="0" stopColor={lightColor} />
                    <Stop offset="0.55" stopColor={midColor} />
                    <Stop offset="1" stopColor={darkColor} />
                </LinearGradient>
                <RadialGradient id={`${id}highlight`} cx="0.3" cy="0.3" fx="0.3" fy="0.3" r="0.36">
                    <Stop offset="0" stopColor={highlight} stopOpacity={0.3} />
                    <Stop offset="1" stopColor={highlight} stopOpacity={0} />
                </RadialGradient>
                <RadialGradient id={`${id}shadow`}>
                    <Stop offset="0.55" stopColor={shadow} stopOpacity={0.62} />
                    <Stop offset="1" stopColor={shadow} stopOpacity={0} />
                </RadialGradient>
                <Pattern id={`${id}grain`} width={31} height={19} patternUnits="userSpaceOnUse">
                    <Circle cx={4} cy={5} r={0.7} fill={shadow} />
                    <Circle cx={19} cy={14} r={0.9} fill={shadow} />
                    <Circle cx={26} cy={3} r={0.5} fill={shadow} />
                    <Circle cx={13} cy={7} r={0.6} fill={highlight} />
                    <Circle cx={7} cy={16} r={0.5} fill={highlight} />
                </Pattern>
                <ClipPath id={`${id}outline`}>
                    <Path d={shape.outline} />
                </ClipPath>
            </Defs>
            {hasGroundShadow && (
                <Ellipse cx={102} cy={187} rx={98} ry={13} fill={`url(#${id}shadow)`} />
            )}
            <Path d={shape.outline} fill={`url(#${id}body)`} />
            <Path d={shape.outline} fill={`url(#${id}highlight)`} />
            <Path d={shape.outline} fill={`url(#${id}grain)`} opacity={0.18} />
            <G clipPath={`url(#${id}outline)`}>
                <Path
                    d={shape.veins}
                    fill="none"
                    stroke={highlight}
                    strokeOpacity={0.16}
                    strokeWidth={1.3}
                    strokeLinecap="round"
                />
                {hasStoneAbove && <Ellipse {...shape.contactShadow} fill={`url(#${id}shadow)`} />}
            </G>
        </Svg>
    );
});
