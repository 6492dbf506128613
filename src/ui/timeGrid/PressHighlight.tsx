import { View } from 'react-native';

import { getColumnStyle, LAYER_STYLE, type BlockFrame } from './geometry';

/** Fades the pressed block toward the background, so that the block itself does not re-render. */
export function PressHighlight({ frame }: { frame: BlockFrame }) {
  return (
    <View className="pointer-events-none" style={LAYER_STYLE}>
      <View
        testID="press-highlight"
        className="absolute bg-background opacity-20"
        style={[getColumnStyle(frame), { top: frame.top, height: frame.height }]}
      />
    </View>
  );
}
