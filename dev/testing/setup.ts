import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// The first render in a test file loads React Native's modules lazily.
configure({ asyncUtilTimeout: 10_000 });

// The library's own cleanup first yields to the event loop, where the timer of an
// animation or a list would update a mounted component outside `act`.
afterEach(cleanupAsync);
