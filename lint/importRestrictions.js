// Patterns for `no-restricted-imports` that enforce the layers in docs/architecture.md.
module.exports = {
  largeEntryPoints: {
    regex: '^(date-fns|lucide-react-native(/icons)?|zod)$',
    message: 'Metro does not tree-shake. Import date-fns/<name>, an icon by name, or zod/v3.',
  },
  tooling: {
    regex: '^(\\.\\./)+(dev|e2e|test)/',
    message: 'src/ must build without dev/, e2e/ and test/.',
  },
  nativeLibraries: {
    group: [
      '@dr.pogodin/react-native-fs',
      '@react-native-async-storage/async-storage',
      '@react-native-community/datetimepicker',
      '@react-native-community/netinfo',
      '@react-native-documents/picker',
      'react-native-config',
      'react-native-geolocation-service',
      'react-native-haptic-feedback',
      'react-native-image-picker',
      'react-native-localize',
      'react-native-maps',
      'react-native-permissions',
      'react-native-share',
    ],
    message: 'Only an adapter in src/services/device/ imports a native-only library.',
  },
  outsideDomain: {
    regex: '^(?!zod/v3$|\\./)',
    message: 'src/domain/ imports only zod/v3 and its own modules.',
  },
};
