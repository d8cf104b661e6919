import { useEffect, useState, type ReactNode } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const DURATION_MS = 280;
const FILL = { position: "absolute", inset: 0 } as const;

interface Layer {
  layerKey: string;
  children: ReactNode;
}

/** Fades `children` in over the previous ones whenever `layerKey` changes. */
export function CrossFade({ layerKey, children }: Layer) {
  const [layers, setLayers] = useState<{ current: Layer; previous?: Layer }>({
    current: { layerKey, children },
  });
  const { current, previous } = layers;
  if (current.layerKey !== layerKey || current.children !== children) {
    const isSameLayer = current.layerKey === layerKey;
    setLayers({ current: { layerKey, children }, previous: isSameLayer ? previous : current });
  }

  useEffect(() => {
    if (!previous) return;
    const timer = setTimeout(() => setLayers((state) => ({ current: state.current })), DURATION_MS);
    return () => clearTimeout(timer);
  }, [previous]);

  return (
    <>
      {previous && <Animated.View style={FILL}>{previous.children}</Animated.View>}
      <FadingLayer key={layerKey} initialOpacity={previous ? 0 : 1}>
        {children}
      </FadingLayer>
    </>
  );
}

function FadingLayer({
  initialOpacity,
  children,
}: {
  initialOpacity: number;
  children: ReactNode;
}) {
  const opacity = useSharedValue(initialOpacity);
  // withTiming follows the reduce-motion setting.
  useEffect(() => opacity.set(withTiming(1, { duration: DURATION_MS })), [opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[FILL, opacityStyle]}>{children}</Animated.View>;
}
