import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { RootParams } from '../navigation/types';

/** Navigation on which an unknown route or a wrong parameter does not compile. */
export const useAppNavigation = () => useNavigation<StackNavigationProp<RootParams>>();
