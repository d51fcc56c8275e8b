/** The sky and ridges behind the cairn. It fills its parent. */

import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
    Circle,
    Defs,
    Ellipse,
    LinearGradient,
    Path,
    RadialGradient,
    Rect,
    Stop,
} from 'react-native-svg';

import { sceneColors, sceneLighting } from '../../theme';

const STARS = [
    { cx: 148, cy: 18, r: 0.8, opacity: 0.5 },
    { cx: 186, cy: 34, r: 1.1, opacity: 0.9 },
    { cx: 203, cy: 72, r: 0.8, opacity: 0.5 },
    { cx: 224, cy: 15, r: 0.9, opacity: 0.7 },
    { cx: 236, cy: 48, r: 0.7, opacity: 0.5 },
    { cx: 291, cy: 13, r: 0.8, opacity: 0.6 },
    { cx: 340, cy: 68, r: 1, opacity: 0.7 },
    { cx: 322, cy: 92, r: 0.7, opacity: 0.4 },
];
const MOON = 'M326 21a11 11 0 1 0 10 16a9.5 9.5 0 0 1 -10 -16Z';
// It rises in the saddle of the far ridge.
const SUN = { cx: 279, cy: 127, r: 17 };
const SUNSET_GLOW = { cx: 112, cy: 166, rx: 190, ry: 70 };
const SUNRISE_GLOW = { cx: SUN.cx, cy: SUN.cy, rx: 190, ry: 104 };
const FAR_RIDGE =
    'M0 166L34 155L58 160L96 148L118 153L150 131L163 135L188 110L222 140L252 126L286 134L326 102L360 128V216H0Z';
const FAR_RIDGE_HIGHLIGHTS =
    'M188 110L163 135L175 131L172 143L184 127ZM326 102L296 126L310 122L307 134L322 118ZM150 131L128 146L143 142Z';
const NEAR_RIDGE = 'M0 174C40 166 76 176 120 170S196 156 250 164S326 158 360 150V216H0Z';
const PINES =
    'M170 146l5 10h-2l5 11h-16l5 -11h-2ZM158 155l4 7h-2l4 8h-12l4 -8h-2ZM349 130l6 12h-3l6 13h-18l6 -13h-3Z';
const GROUND = 'M0 190C70 182 130 190 200 186S310 178 360 184V216H0Z';

interface LandscapeProps {
    lighting: keyof typeof sceneColors;
}

export default memo(function Landscape({ lighting }: LandscapeProps) {
    const id = useId();
    const colors = sceneColors[lighting];
    const isDawn = lighting === 'dawn';
    return (
        <Svg
            width="100%"
            height="100%"
            viewBox="0 0 360 216"
            // Large text makes the scene taller. The crop must not move the sun behind that text.
            preserveAspectRatio={isDawn ? 'xMinYMax slice' : 'xMaxYMax slice'}
            style={StyleSheet.absoluteFill}
        >
            <Defs>
                <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={colors.sky[0]} />
                    <Stop offset="0.42" stopColor={colors.sky[1]} />
                    <Stop offset="0.78" stopColor={colors.sky[2]} />
                </LinearGradient>
                <RadialGradient id={`${id}glow`}>
                    <Stop offset="0" stopColor={colors.horizonGlow} stopOpacity={0.85} />
                    <Stop offset="0.45" stopColor={colors.horizonGlow} stopOpacity={0.28} />
                    <Stop offset="1" stopColor={colors.horizonGlow} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Rect width={360} height={216} fill={`url(#${id}sky)`} />
            <Ellipse {...(isDawn ? SUNRISE_GLOW : SUNSET_GLOW)} fill={`url(#${id}glow)`} />
            {STARS.map((star) => (
                <Circle key={star.cx} {...star} fill={colors.star} />
            ))}
            {isDawn ? (
                <Circle {...SUN} fill={sceneLighting.sun} />
            ) : (
                <Path d={MOON} fill={colors.star} opacity={0.9} />
            )}
            <Path d={FAR_RIDGE} fill={colors.farRidge} />
            <Path d={FAR_RIDGE_HIGHLIGHTS} fill={colors.farRidgeHighlight} />
            <Path d={NEAR_RIDGE} fill={colors.nearRidge} />
            <Path d={PINES} fill={colors.nearRidge} />
            <Path d={GROUND} fill={colors.ground} />
        </Svg>
    );
});
