import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import type { MapSize } from '~/lib/map/camera';

/** Fills its parent, and draws `children` once its size is known. */
export function MeasuredView({
  children,
}: {
  children: (size: MapSize) => ReactNode;
}): ReactElement {
  const [size, setSize] = useState<MapSize | null>(null);

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen has no size, and keeps its last one.
    if (height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return (
    <View testID="measuredView" className="flex-1" onLayout={updateSize}>
      {size && children(size)}
    </View>
  );
}
