import { configure } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { fontAssets } from '../../../src/theme';

configure({ asyncUtilTimeout: 5_000 });

// Otherwise the first icon loads its font and updates its state outside act().
beforeAll(() => loadAsync(fontAssets));
