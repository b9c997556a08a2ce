import {StyleSheet} from 'react-native';

// react-native-walkthrough-tooltip reads this at import time; React Native 0.86 lacks it.
StyleSheet.absoluteFillObject ??= StyleSheet.absoluteFill;
