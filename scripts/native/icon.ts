// The app's icon: an arrow between two curls of wind, on Android's 108-point grid.

const GROUND = '#303193';
const TILT_DEG = -18;
const STROKES = [
  { color: '#7594EB', width: 4, d: 'M34 43h16a5.5 5.5 0 1 0 -5.2 -7.3' },
  { color: '#7594EB', width: 4, d: 'M37 65h11a4.5 4.5 0 1 1 -4.2 6' },
  { color: '#FFFFFF', width: 6, d: 'M30 54h47M66 42l12 12l-12 12' },
];

/** A launcher shows only the middle 72 points, and so does every other icon. */
export const iconSvg = (cornerRadius: number): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${GROUND}"/>
  <g transform="rotate(${TILT_DEG} 54 54)" fill="none" stroke-linecap="round" stroke-linejoin="round">
${STROKES.map(({ color, width, d }) => `    <path stroke="${color}" stroke-width="${width}" d="${d}"/>`).join('\n')}
  </g>
</svg>
`;

const ANDROID = 'xmlns:android="http://schemas.android.com/apk/res/android"';

const vectorDrawable = (sizeDp: number, ground = ''): string =>
  `<vector ${ANDROID}
    android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="108" android:viewportHeight="108">${ground}
    <group android:pivotX="54" android:pivotY="54" android:rotation="${TILT_DEG}">
${STROKES.map(
  ({ color, width, d }) =>
    `        <path android:pathData="${d}" android:strokeColor="${color}" android:strokeWidth="${width}"
            android:strokeLineCap="round" android:strokeLineJoin="round" />`
).join('\n')}
    </group>
</vector>
`;

/** By their paths under `res`. Android 7 has no adaptive icons, and gets a round one. */
export const ANDROID_ICONS = {
  'drawable/ic_launcher_foreground.xml': vectorDrawable(108),
  'values/ic_launcher_background.xml': `<resources>
    <color name="ic_launcher_background">${GROUND}</color>
</resources>
`,
  'mipmap-anydpi/ic_launcher.xml': vectorDrawable(
    48,
    `\n    <path android:pathData="M6 54a48 48 0 1 0 96 0a48 48 0 1 0 -96 0" android:fillColor="${GROUND}" />`
  ),
  'mipmap-anydpi-v26/ic_launcher.xml': `<adaptive-icon ${ANDROID}>
    <background android:drawable="@color/ic_launcher_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
`,
};
