// Jest maps global.css to this module, which loads the output of compileStyles.js.
import 'react-native-css-interop/dist/runtime/components';

import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import styles from '../../output/nativeStyles.json';

injectData(styles);
