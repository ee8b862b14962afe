import type { ReactNode } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { mark } from '../../theme/mark';
import { palette } from '../../theme/tokens';
import { AppText } from './AppText';
import { Row } from './Layout';

export function Brand(): ReactNode {
  return (
    <Row gap="sm">
      <Svg aria-hidden width={36} height={36} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={mark.cornerRadius} fill={palette.emerald[700]} />
        <Path
          d={mark.tick.path}
          fill="none"
          stroke={palette.white}
          strokeWidth={mark.tick.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle {...mark.fullStop} fill={palette.orange[400]} />
      </Svg>
      <AppText variant="title">Shikena</AppText>
    </Row>
  );
}
