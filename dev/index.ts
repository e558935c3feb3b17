/* eslint-disable @typescript-eslint/no-require-imports -- Each side imports modules that throw on the other. */
import '@expo/metro-runtime';
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/start');
else require('./phone');
