import Svg, { Path } from 'react-native-svg';

const HELMET_PATH =
  'M24 3C15.5 3 10 9 10 18c0 8-1 13-7.5 19.5L8 43c4.5-1.5 8-3.5 10.5-6h11c2.5 2.5 6 4.5 10.5 6l5.5-5.5C39 31 38 26 38 18 38 9 32.5 3 24 3Zm0 4c-6 0-9.5 5-9.5 12.5S18.5 33.5 24 33.5s9.5-6.5 9.5-14S30 7 24 7Z';
const THROAT_GUARD_PATH = 'M20 38.5h8V43c0 1.5-2 2.5-4 2.5s-4-1-4-2.5Z';
const GRILLE_PATH = 'M24 6v28M15 12.5h18M14 16.5h20M14 21.5h20M14 25.5h20M16 29.5h16';

export function Logo({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={HELMET_PATH} fill={color} fillRule="evenodd" />
      <Path d={THROAT_GUARD_PATH} fill={color} />
      <Path d={GRILLE_PATH} fill="none" stroke={color} strokeWidth={1.5} />
    </Svg>
  );
}
