import type { GestureResponderEvent } from 'react-native';

declare module 'react-native' {
  interface ViewPropsAndroid {
    /** A click by TalkBack or a keyboard. React Native declares it in its Flow types only. */
    onClick?(event: GestureResponderEvent): void;
  }
}
