import {useTranslation} from 'react-i18next';
import type {DimensionValue} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';
import {useEffect, type PropsWithChildren} from 'react';
import {Card} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {useTheme} from '@app/theme/ThemeContext';
import {radius} from '@app/theme/tokens';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** A pulsing block in the place of content that is loading. Reanimated stops it under Reduce Motion. */
export function Skeleton({width = '100%', height = 14, borderRadius = 7}: SkeletonProps) {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return <Animated.View style={[{width, height, borderRadius, backgroundColor: colors.skeleton}, pulseStyle]} />;
}

/** Announces its skeletons to screen readers as one "Loading". */
export function SkeletonGroup({children}: PropsWithChildren) {
  const {t} = useTranslation();
  return (
    <Column gap="xs" accessible role="progressbar" aria-label={t('common.loading')}>
      {children}
    </Column>
  );
}

/** Cards with a picture and two lines, the layout of most lists. */
export function SkeletonList({rowCount = 5, pictureSize = 56}: {rowCount?: number; pictureSize?: number}) {
  return (
    <SkeletonGroup>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index}>
          <Row gap="sm">
            <Skeleton width={pictureSize} height={pictureSize} borderRadius={radius.thumbnail} />
            <Column fill gap="xs">
              <Skeleton width="60%" />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
