import { Dimensions } from 'react-native';

/** Call it before rendering. The values persist until the end of the test file. */
export function setWindow({ width, fontScale }) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width, fontScale } });
}
