import { configure } from '@testing-library/react-native';

// The first render in a test file loads React Native's modules lazily.
configure({ asyncUtilTimeout: 10_000 });
