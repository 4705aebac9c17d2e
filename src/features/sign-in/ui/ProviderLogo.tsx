import Svg, { G, Path } from 'react-native-svg';

import type { IdentityProvider } from '@shared/services/identity/types';

const APPLE_PATH =
  'M12.2 6.9C11.2 6.9 9.8 5.8 8.2 5.8C5.2 5.9 2.3 8.4 2.3 13.1C2.3 18.2 6 24 8.5 24C10 24 10.6 23 12.4 23C14.2 23 14.7 24 16.3 24C18.9 24 21.2 19.3 21.8 17.6C17.7 15.8 17.6 10.2 21.1 8.2C19.8 6.3 17.8 5.8 16.6 5.8C14.6 5.7 13.1 6.9 12.2 6.9ZM16.7 0C14.2 0.2 11.6 2.7 12 5.5C14.6 5.7 17.1 2.9 16.7 0Z';

/** Arcs of a circle with radius 9.6 around (12, 12). */
const GOOGLE_SEGMENTS = [
  { color: '#EA4335', path: 'M18.4 4.85A9.6 9.6 0 0 0 3.45 7.64' },
  { color: '#FBBC05', path: 'M3.45 7.64A9.6 9.6 0 0 0 3.45 16.36' },
  { color: '#34A853', path: 'M3.45 16.36A9.6 9.6 0 0 0 18.1 19.4' },
  { color: '#4285F4', path: 'M18.1 19.4A9.6 9.6 0 0 0 21.6 12.2H12.2' },
];

type Props = {
  provider: IdentityProvider;
  /** Apple's logo is monochrome. Google's keeps its own colours. */
  color: string;
  size: number;
};

export function ProviderLogo({ provider, color, size }: Props) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      {provider === 'apple' ? (
        <Path d={APPLE_PATH} fill={color} />
      ) : (
        <G fill="none" strokeWidth={4.6}>
          {GOOGLE_SEGMENTS.map(segment => (
            <Path key={segment.color} d={segment.path} stroke={segment.color} />
          ))}
        </G>
      )}
    </Svg>
  );
}
